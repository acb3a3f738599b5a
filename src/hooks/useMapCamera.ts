import { type RefObject, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type Bounds, fitBounds, type Position } from '../domain/geometry';
import { getCameraAt } from '../domain/map/camera';
import { createViewport, type Viewport } from '../domain/map/viewport';
import type { MapViewHandle, MapViewProps } from '../platform/mapView';
import { durations } from '../theme/metrics';

/** The camera's share of the window's height, assumed until the map reports its bounds. */
const ESTIMATED_HEIGHT_RATIO = 0.75;

export interface MapCamera {
  /** Changes only when the camera comes to rest. */
  viewport: Viewport;
  /** True while `viewport` is out of date. */
  isMoving(): boolean;
  moveToBounds(bounds: Bounds): void;
  moveToPosition(position: Position, metresPerPoint: number): void;
  mapProps: { ref: RefObject<MapViewHandle | null> } & Pick<
    MapViewProps,
    'initialBounds' | 'bottomPadding' | 'onCameraMoveStart' | 'onCameraIdle'
  >;
}

/** Controls the camera of a map as wide as the window. A remounted map resumes where it was. */
export function useMapCamera(initialBounds: Bounds, bottomPadding: number): MapCamera {
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 0 : durations.cameraFlight;
  const mapRef = useRef<MapViewHandle>(null);
  const isMovingRef = useRef(false);
  const [idleBounds, setIdleBounds] = useState<Bounds | null>(null);
  const [estimatedBounds] = useState(() =>
    fitBounds(initialBounds, width / (height * ESTIMATED_HEIGHT_RATIO), 1),
  );
  const viewport = useMemo(
    () => createViewport(idleBounds ?? estimatedBounds, width, bottomPadding),
    [idleBounds, estimatedBounds, width, bottomPadding],
  );
  const moveToBounds = (bounds: Bounds) => mapRef.current?.fitBounds(bounds, durationMs);

  return {
    viewport,
    isMoving: () => isMovingRef.current,
    moveToBounds,
    moveToPosition: (position, metresPerPoint) =>
      moveToBounds(getCameraAt(position, metresPerPoint, width)),
    mapProps: {
      ref: mapRef,
      initialBounds: idleBounds ?? initialBounds,
      bottomPadding,
      onCameraMoveStart() {
        isMovingRef.current = true;
      },
      onCameraIdle(bounds) {
        isMovingRef.current = false;
        setIdleBounds(bounds);
      },
    },
  };
}

import type { ComponentType, ReactNode, Ref } from 'react';

import type { Bounds, Position } from '../domain/geometry';
import type { MapDrawing } from '../domain/map/drawing';

export interface MapMarker {
  /** Equal keys mean equal content. */
  key: string;
  position: Position;
  /** The fraction of the content's height that lies above `position`. */
  anchorY: number;
  content: ReactNode;
}

export interface MapViewHandle {
  /** Moves the camera so that all of `bounds` is visible above the bottom padding. */
  fitBounds(bounds: Bounds, durationMs: number): void;
}

export interface MapViewProps extends MapDrawing {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialBounds: Bounds;
  /** The height, in points, that controls cover. The imagery's attribution stays above it. */
  bottomPadding: number;
  markers: MapMarker[];
  /** The last position fix, or null to hide the user's location. */
  userPosition: Position | null;
  onCameraMoveStart(): void;
  /** `bounds` is the ground visible above the bottom padding. */
  onCameraIdle(bounds: Bounds): void;
  onPress(position: Position): void;
}

/** A north-up satellite map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;

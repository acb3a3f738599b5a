import { type PointerEvent, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MetricPoint } from '../../src/domain/geometry';

const MIN_SCALE = 0.06;
const MAX_SCALE = 460;
const TAP_SLOP = 5;
const IDLE_DELAY_MS = 80;

/** The metric point at the top left corner of the map, and the scale in metres per point. */
export interface PreviewCamera {
  left: number;
  top: number;
  scale: number;
}

type ScreenPoint = [number, number];

export function toMetricPoint(camera: PreviewCamera, [x, y]: ScreenPoint): MetricPoint {
  return [camera.left + x * camera.scale, camera.top - y * camera.scale];
}

/** Zooms by `factor`, and moves the ground that was at `from` to `to`. */
function transformCamera(camera: PreviewCamera, from: ScreenPoint, to: ScreenPoint, factor = 1) {
  const [east, north] = toMetricPoint(camera, from);
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale / factor));
  return { left: east - to[0] * scale, top: north + to[1] * scale, scale };
}

function getScreenPoint(event: React.MouseEvent): ScreenPoint {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return [event.clientX - left, event.clientY - top];
}

function getDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

interface CameraListeners {
  onMove(): void;
  onIdle(camera: PreviewCamera): void;
  onTap(point: MetricPoint): void;
}

/** Drag to pan; pinch or turn the wheel to zoom. */
export function usePreviewCamera(listeners: CameraListeners) {
  const [camera, setCamera] = useState<PreviewCamera | null>(null);
  const pointersRef = useRef(new Map<number, ScreenPoint>());
  const isDraggingRef = useRef(false);

  const reportMove = useEffectEvent(listeners.onMove);
  const reportIdle = useEffectEvent(listeners.onIdle);
  useEffect(() => {
    if (!camera) return;
    reportMove();
    const timer = setTimeout(() => reportIdle(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  const moveCamera = (from: ScreenPoint, to: ScreenPoint, factor?: number) =>
    setCamera((current) => current && transformCamera(current, from, to, factor));

  const gestureHandlers = {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      pointersRef.current.set(event.pointerId, getScreenPoint(event));
      isDraggingRef.current = pointersRef.current.size > 1;
    },
    onPointerMove(event: PointerEvent) {
      const pointers = pointersRef.current;
      const from = pointers.get(event.pointerId);
      const to = getScreenPoint(event);
      if (!from || (!isDraggingRef.current && getDistance(from, to) < TAP_SLOP)) return;
      isDraggingRef.current = true;
      pointers.set(event.pointerId, to);
      const pivot = [...pointers].find(([pointerId]) => pointerId !== event.pointerId)?.[1];
      if (pivot) moveCamera(pivot, pivot, getDistance(pivot, to) / getDistance(pivot, from));
      else moveCamera(from, to);
    },
    onPointerUp(event: PointerEvent) {
      const isTap = pointersRef.current.delete(event.pointerId) && !isDraggingRef.current;
      if (isTap && camera) listeners.onTap(toMetricPoint(camera, getScreenPoint(event)));
    },
    onPointerCancel: (event: PointerEvent) => pointersRef.current.delete(event.pointerId),
    onWheel(event: React.WheelEvent) {
      const point = getScreenPoint(event);
      moveCamera(point, point, 2 ** (-event.deltaY / 300));
    },
  };
  return { camera, setCamera, gestureHandlers };
}

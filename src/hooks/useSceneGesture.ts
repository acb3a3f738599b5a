import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CameraMove } from '../domain/scene/messages';

/** Gives a pinch a speed comparable to a drag's, which is what `withDecay` is tuned for. */
const POINTS_PER_ZOOM_UNIT = 300;
const DECELERATION = 0.995;

function applyInertia(total: SharedValue<number>, velocity: number): void {
  'worklet';
  total.set(withDecay({ velocity, deceleration: DECELERATION }));
}

function createDrag(totalX: SharedValue<number>, totalY: SharedValue<number>) {
  return Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      totalX.set(totalX.get() + changeX);
      totalY.set(totalY.get() + changeY);
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (!isCompleted) return;
      applyInertia(totalX, velocityX);
      applyInertia(totalY, velocityY);
    });
}

/**
 * Returns the scene's gesture: one finger orbits, two fingers pan and pinch. Totals accumulate on
 * the UI thread, with inertia, and `onMove` receives the change of each frame.
 */
export function useSceneGesture(onMove: (move: CameraMove) => void) {
  const orbitX = useSharedValue(0);
  const orbitY = useSharedValue(0);
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);
  const zoom = useSharedValue(0);

  useAnimatedReaction(
    () => ({
      orbitX: orbitX.get(),
      orbitY: orbitY.get(),
      panX: panX.get(),
      panY: panY.get(),
      zoom: zoom.get() / POINTS_PER_ZOOM_UNIT,
    }),
    (totals, previous) => {
      if (!previous) return;
      scheduleOnRN(onMove, {
        orbitX: totals.orbitX - previous.orbitX,
        orbitY: totals.orbitY - previous.orbitY,
        panX: totals.panX - previous.panX,
        panY: totals.panY - previous.panY,
        zoom: totals.zoom - previous.zoom,
      });
    },
  );

  return useMemo(() => {
    const orbit = createDrag(orbitX, orbitY)
      .maxPointers(1)
      .onBegin(() => {
        'worklet';
        for (const total of [orbitX, orbitY, panX, panY, zoom]) cancelAnimation(total);
      });
    const pan = createDrag(panX, panY).minPointers(2).averageTouches(true);
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange }) => {
        zoom.set(zoom.get() + POINTS_PER_ZOOM_UNIT * Math.log(scaleChange));
      })
      .onEnd(({ velocity, scale }) => {
        applyInertia(zoom, (POINTS_PER_ZOOM_UNIT * velocity) / scale);
      });
    return Gesture.Simultaneous(orbit, pan, pinch);
  }, [orbitX, orbitY, panX, panY, zoom]);
}

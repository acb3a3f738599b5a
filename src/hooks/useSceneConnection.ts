import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import type {
  SceneCommand,
  SceneEvent,
  SceneFailure,
  SceneSettings,
} from '../domain/scene/messages';
import type { SceneSite } from '../domain/scene/site';
import type { SceneViewHandle } from '../platform/sceneView';

export interface SceneInput extends Omit<SceneSettings, 'isActive' | 'isMotionReduced'> {
  site: SceneSite | undefined;
  /** A new value sends `site` again. */
  selection: unknown;
}

function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Keeps one mounted scene view in step with the app's state. */
export function useSceneConnection(input: SceneInput, onFailure: (failure: SceneFailure) => void) {
  const { site, selection, sun, isRoadLayerOn, isZoningLayerOn } = input;
  const { top, bottom } = input.insets;
  const viewRef = useRef<SceneViewHandle>(null);
  // Counts the page's loads, so that a page which reloads itself is sent everything again.
  const [loadCount, setLoadCount] = useState(0);
  const [isShown, setIsShown] = useState(false);
  const headingDegrees = useSharedValue(0);
  const isActive = useIsInForeground();
  const isMotionReduced = useReducedMotion();

  const sendCommand = useCallback(
    (command: SceneCommand) => viewRef.current?.sendCommand(command),
    [],
  );

  const handleEvent = useCallback(
    (event: SceneEvent) => {
      if (event.type === 'ready') setLoadCount((count) => count + 1);
      else if (event.type === 'siteShown') setIsShown(true);
      else if (event.type === 'headingChanged') headingDegrees.set(event.headingDegrees);
      else onFailure(event.failure);
    },
    [headingDegrees, onFailure],
  );

  useEffect(() => {
    if (loadCount === 0) return;
    const insets = { top, bottom };
    const settings = { sun, isRoadLayerOn, isZoningLayerOn, isActive, isMotionReduced, insets };
    sendCommand({ type: 'applySettings', settings });
  }, [
    sendCommand,
    loadCount,
    sun,
    isRoadLayerOn,
    isZoningLayerOn,
    isActive,
    isMotionReduced,
    top,
    bottom,
  ]);

  useEffect(() => {
    if (loadCount > 0 && site) sendCommand({ type: 'showSite', site });
  }, [sendCommand, loadCount, site, selection]);

  return { viewRef, isShown, headingDegrees, sendCommand, handleEvent };
}

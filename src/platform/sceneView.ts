import type { ComponentType, Ref } from 'react';

import type { SceneCommand, SceneEvent } from '../domain/scene/messages';

export interface SceneViewHandle {
  /** Commands sent before the "ready" event are lost. */
  sendCommand(command: SceneCommand): void;
}

export interface SceneViewProps {
  ref: Ref<SceneViewHandle>;
  onEvent(event: SceneEvent): void;
}

/** Runs the bundled 3D scene and fills its parent. It takes no touches itself. */
export type SceneView = ComponentType<SceneViewProps>;

import type { SceneSite } from './site';
import type { SunPosition } from './sun';

export interface SceneSettings {
  sun: SunPosition;
  isRoadLayerOn: boolean;
  isZoningLayerOn: boolean;
  /** False while the app is in the background: the scene then renders nothing. */
  isActive: boolean;
  /** If true, traffic and water stand still, flights are cuts, and only a change renders a frame. */
  isMotionReduced: boolean;
  /** Height in points of the app's controls over the top and the bottom of the scene. */
  insets: { top: number; bottom: number };
}

/** Finger travel in points since the previous message. */
export interface CameraMove {
  orbitX: number;
  orbitY: number;
  panX: number;
  panY: number;
  /** Natural logarithm of the pinch scale. */
  zoom: number;
}

/** A message from the app to the scene. */
export type SceneCommand =
  | { type: 'applySettings'; settings: SceneSettings }
  | { type: 'showSite'; site: SceneSite }
  | { type: 'moveCamera'; move: CameraMove }
  | { type: 'faceNorth' };

export type SceneFailure = 'noWebGl' | 'contextLost' | 'error';

/** The cost of one frame, with its shadow and reflection passes. */
export interface FrameStatistics {
  drawCallCount: number;
  triangleCount: number;
}

/** A message from the scene to the app. */
export type SceneEvent =
  | { type: 'ready' }
  | { type: 'siteShown'; statistics: FrameStatistics }
  | { type: 'headingChanged'; headingDegrees: number }
  | { type: 'failed'; failure: SceneFailure };

import { Color, Matrix4, type Texture, Vector2, Vector3 } from 'three';

import { createNoiseTexture } from './noiseTexture';

/** Shared by every material. Colours are linear and may exceed 1. */
export const uniforms = {
  time: { value: 0 },
  /** In CSS pixels. */
  viewportSize: { value: new Vector2(1, 1) },
  sunDirection: { value: new Vector3(0, 1, 0) },
  /** The sun by day and the moon by night. */
  lightDirection: { value: new Vector3(0, 1, 0) },
  lightColor: { value: new Color() },
  ambientColor: { value: new Color() },
  zenithColor: { value: new Color() },
  horizonColor: { value: new Color() },
  sunGlowColor: { value: new Color() },
  /** From 0 by day to 1 when every lamp is on. */
  night: { value: 0 },
  flightHaze: { value: 0 },
  roadLayer: { value: 1 },
  zoningLayer: { value: 1 },
  noiseMap: { value: createNoiseTexture() },
  lightMap: { value: null as Texture | null },
  reflectionMap: { value: null as Texture | null },
  reflectionMatrix: { value: new Matrix4() },
};

import { Color, DirectionalLight, MathUtils, Vector3 } from 'three';

import type { SunPosition } from '../../src/domain/scene/sun';
import type { CameraPose } from '../core/cameraRig';
import { getPairs } from '../core/path';
import { REFLECTED_LAYER } from '../core/scenery';
import { uniforms } from '../materials/uniforms';

type Rgb = [number, number, number];

const KEYFRAME_ALTITUDES_DEGREES = [-16, -8, -2, 2, 9, 28];

/** Each uniform's colour at those altitudes. Direct light is zero where the moon takes over. */
const KEYFRAMES = {
  lightColor: [
    [0.07, 0.1, 0.18],
    [0.04, 0.055, 0.1],
    [0, 0, 0],
    [2.6, 0.95, 0.3],
    [3.6, 2.0, 0.8],
    [2.05, 1.8, 1.42],
  ],
  ambientColor: [
    [0.055, 0.08, 0.16],
    [0.07, 0.095, 0.2],
    [0.22, 0.22, 0.36],
    [0.34, 0.33, 0.46],
    [0.46, 0.5, 0.6],
    [0.3, 0.39, 0.56],
  ],
  zenithColor: [
    [0.006, 0.012, 0.042],
    [0.008, 0.018, 0.07],
    [0.04, 0.075, 0.23],
    [0.08, 0.15, 0.38],
    [0.09, 0.27, 0.66],
    [0.07, 0.24, 0.8],
  ],
  horizonColor: [
    [0.04, 0.052, 0.11],
    [0.044, 0.06, 0.14],
    [0.26, 0.2, 0.3],
    [0.5, 0.37, 0.38],
    [0.8, 0.62, 0.5],
    [0.5, 0.7, 1.02],
  ],
  sunGlowColor: [
    [0, 0, 0],
    [0.055, 0.02, 0.018],
    [0.95, 0.26, 0.04],
    [1.4, 0.42, 0.04],
    [1.1, 0.5, 0.08],
    [0.3, 0.24, 0.14],
  ],
} satisfies Record<string, Rgb[]>;

const MOON_TAKEOVER_DEGREES = -2;
/** The moon is decorative: it keeps one position in the south-west. */
const MOON: SunPosition = { azimuthDegrees: 215, altitudeDegrees: 17 };
const MIN_LIGHT_ALTITUDE_DEGREES = 1.5;
const SHADOW_MAP_SIZE = 2048;
const LIGHT_DISTANCE_M = 1500;

function getDirection({ azimuthDegrees, altitudeDegrees }: SunPosition): Vector3 {
  const polarAngle = MathUtils.degToRad(90 - altitudeDegrees);
  return new Vector3().setFromSphericalCoords(
    1,
    polarAngle,
    MathUtils.degToRad(180 - azimuthDegrees),
  );
}

function applyKeyframes(altitudeDegrees: number): void {
  const progress = getPairs(KEYFRAME_ALTITUDES_DEGREES).map(([lowDegrees, highDegrees]) =>
    MathUtils.smoothstep(altitudeDegrees, lowDegrees, highDegrees),
  );
  for (const name of Object.keys(KEYFRAMES) as (keyof typeof KEYFRAMES)[]) {
    // The first keyframe applies in full, and each later one as far as the sun has risen towards it.
    KEYFRAMES[name].forEach((rgb, index) =>
      uniforms[name].value.lerp(new Color(...rgb), progress[index - 1] ?? 1),
    );
  }
}

/** Sets the light and sky uniforms from the sun's position, and owns the shadow map. */
export class Daylight {
  readonly light = new DirectionalLight();
  private shadowKey = '';

  constructor() {
    this.light.castShadow = true;
    this.light.layers.enable(REFLECTED_LAYER);
    this.light.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
    this.light.shadow.radius = 1.6;
    this.light.shadow.bias = -0.00004;
  }

  setSun(sun: SunPosition): void {
    const altitudeDegrees = Math.max(sun.altitudeDegrees, MIN_LIGHT_ALTITUDE_DEGREES);
    const source = sun.altitudeDegrees < MOON_TAKEOVER_DEGREES ? MOON : { ...sun, altitudeDegrees };
    uniforms.sunDirection.value.copy(getDirection(sun));
    uniforms.lightDirection.value.copy(getDirection(source));
    uniforms.night.value = 1 - MathUtils.smoothstep(sun.altitudeDegrees, -6, 2);
    applyKeyframes(sun.altitudeDegrees);
  }

  invalidateShadows(): void {
    this.shadowKey = '';
  }

  /** Fits the shadow map around the camera's target. Returns true if it must be redrawn. */
  fitShadows({ target, distanceM }: CameraPose): boolean {
    // Coarse steps let an orbit, and most of a pan or a pinch, reuse the map.
    const radiusM = MathUtils.clamp(
      1.5 ** Math.ceil(Math.log(2 * distanceM) / Math.log(1.5)),
      190,
      1000,
    );
    const stepM = radiusM / 8;
    const center = target.clone().divideScalar(stepM).round().multiplyScalar(stepM).setY(0);
    const direction = uniforms.lightDirection.value;
    const key = [radiusM, ...center, ...direction].join();
    if (key === this.shadowKey) return false;
    this.shadowKey = key;

    const { position, shadow } = this.light;
    this.light.target.position.copy(center);
    position.copy(center).addScaledVector(direction, LIGHT_DISTANCE_M);
    const extent = { left: -radiusM, right: radiusM, bottom: -radiusM, top: radiusM };
    Object.assign(shadow.camera, extent, { far: 2 * LIGHT_DISTANCE_M }).updateProjectionMatrix();
    shadow.normalBias = (4 * radiusM) / SHADOW_MAP_SIZE;
    return true;
  }
}

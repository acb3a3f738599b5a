import { MathUtils, PerspectiveCamera, Vector3 } from 'three';

import type { CameraMove, SceneSettings } from '../../src/domain/scene/messages';
import type { Point } from './path';

export interface CameraPose {
  target: Vector3;
  distanceM: number;
  /** The direction of view, clockwise from north. */
  headingRadians: number;
  /** Below the horizontal. */
  pitchRadians: number;
}

interface Flight {
  from: CameraPose;
  to: CameraPose;
  /** The centre of the destination site. */
  origin: Vector3;
  durationMs: number;
  progress: number;
}

const FIELD_OF_VIEW_DEGREES = 60;
const DISTANCE_RANGE_M = [35, 1100] as const;
const PITCH_RANGE_RADIANS = [0.08, 1.45] as const;
const MAX_PAN_RADIUS_M = 550;
const ORBIT_RADIANS_PER_POINT = 0.006;
const FLIGHT_DURATION_MS = 900;
const LONG_FLIGHT_DURATION_MS = 2200;
const LONG_FLIGHT_DISTANCE_M = 1500;
const UP = new Vector3(0, 1, 0);

/** Returns the offset from a pose's target to its camera. */
export function getCameraOffset({ distanceM, headingRadians, pitchRadians }: CameraPose): Vector3 {
  return new Vector3().setFromSphericalCoords(
    distanceM,
    Math.PI / 2 - pitchRadians,
    -headingRadians,
  );
}

/** An orbit camera that gestures move and that flies between poses. */
export class CameraRig {
  readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);
  pose: CameraPose = { target: new Vector3(), distanceM: 200, headingRadians: 0, pitchRadians: 1 };
  private flight: Flight | null = null;

  get flightProgress(): number {
    return this.flight?.progress ?? 1;
  }

  /** From 0 to 1: how much the current flight's length and progress call for thicker haze. */
  get flightHaze(): number {
    if (!this.flight) return 0;
    const lengthM = this.flight.from.target.distanceTo(this.flight.to.target);
    const lengthRatio = MathUtils.smoothstep(lengthM, 300, LONG_FLIGHT_DISTANCE_M);
    return lengthRatio * Math.sin(Math.PI * this.flight.progress) ** 12;
  }

  get headingDegrees(): number {
    return MathUtils.euclideanModulo(Math.round(MathUtils.radToDeg(this.pose.headingRadians)), 360);
  }

  /** Flies to `pose`, which is relative to `origin`. */
  flyTo(pose: CameraPose, [x, z]: Point = [0, 0]): void {
    const origin = new Vector3(x, 0, z);
    const turn = pose.headingRadians - this.pose.headingRadians;
    const headingRadians = this.pose.headingRadians + Math.atan2(Math.sin(turn), Math.cos(turn));
    const to = { ...pose, headingRadians, target: pose.target.clone().add(origin) };
    const isLong = origin.length() > LONG_FLIGHT_DISTANCE_M;
    const durationMs = isLong ? LONG_FLIGHT_DURATION_MS : FLIGHT_DURATION_MS;
    const from = { ...this.pose, target: this.pose.target.clone() };
    this.flight = { from, to, origin, durationMs, progress: 0 };
  }

  /** Opens the scene by descending to `pose` from above. */
  approach(pose: CameraPose): void {
    const { distanceM, headingRadians } = pose;
    this.pose = {
      target: pose.target.clone(),
      distanceM: 2.5 * distanceM,
      headingRadians: headingRadians - 0.7,
      pitchRadians: 0.8,
    };
    this.flyTo(pose);
    if (this.flight) this.flight.durationMs = LONG_FLIGHT_DURATION_MS;
  }

  faceNorth(): void {
    if (this.flightProgress === 1) this.flyTo({ ...this.pose, headingRadians: 0 });
  }

  /** Makes the coordinates relative to the destination of the flight. */
  moveOriginToDestination(): void {
    if (!this.flight) return;
    const { from, to, origin } = this.flight;
    for (const pose of [from, to, this.pose]) pose.target.sub(origin);
    origin.set(0, 0, 0);
  }

  move({ orbitX, orbitY, panX, panY, zoom }: CameraMove): void {
    // A gesture takes over from a flight that only turns or descends, but not from one that travels.
    if (this.flight && this.flight.from.target.distanceTo(this.flight.to.target) > 1) return;
    this.flight = null;
    const { pose } = this;
    const metresPerPoint = pose.distanceM / innerHeight;
    const pan = new Vector3(-panX, 0, -panY / Math.max(0.4, Math.sin(pose.pitchRadians)));
    pose.target.addScaledVector(pan.applyAxisAngle(UP, -pose.headingRadians), metresPerPoint);
    pose.target.copy(pose.target.clone().clampLength(0, MAX_PAN_RADIUS_M).setY(pose.target.y));
    pose.headingRadians += orbitX * ORBIT_RADIANS_PER_POINT;
    const pitchRadians = pose.pitchRadians + (orbitY * ORBIT_RADIANS_PER_POINT) / 2;
    pose.pitchRadians = MathUtils.clamp(pitchRadians, ...PITCH_RANGE_RADIANS);
    pose.distanceM = MathUtils.clamp(pose.distanceM / Math.exp(zoom), ...DISTANCE_RANGE_M);
  }

  advance(durationMs: number): void {
    // A finished flight lasts one more frame, in which the viewer may still move the origin.
    if (this.flight?.progress === 1) this.flight = null;
    const { flight } = this;
    if (!flight) return;
    flight.progress = Math.min(1, flight.progress + durationMs / flight.durationMs);
    const { from, to } = flight;
    const fraction = MathUtils.smootherstep(flight.progress, 0, 1);
    const climbM = Math.min(500, from.target.distanceTo(to.target) / 3);
    this.pose = {
      target: from.target.clone().lerp(to.target, fraction),
      distanceM:
        MathUtils.lerp(from.distanceM, to.distanceM, fraction) +
        climbM * Math.sin(Math.PI * fraction),
      headingRadians: MathUtils.lerp(from.headingRadians, to.headingRadians, fraction),
      pitchRadians: MathUtils.lerp(from.pitchRadians, to.pitchRadians, fraction),
    };
  }

  /** Places the camera with the target shifted away from the taller of the app's controls. */
  updateCamera(insets: SceneSettings['insets']): void {
    const { camera, pose } = this;
    camera.position.copy(pose.target).add(getCameraOffset(pose));
    camera.lookAt(pose.target);
    camera.near = pose.distanceM / 25;
    camera.far = 30_000;
    const offsetY = (insets.bottom - insets.top) / 5;
    camera.setViewOffset(innerWidth, innerHeight, 0, offsetY, innerWidth, innerHeight);
    camera.updateMatrixWorld();
  }
}

import {
  Color,
  DynamicDrawUsage,
  Group,
  InstancedBufferAttribute,
  InstancedMesh,
  MathUtils,
  Object3D,
} from 'three';

import type { Path } from './path';
import type { Scenery } from './scenery';

export interface Route {
  path: Path;
  /** Distance to the right of the path. */
  offsetM: number;
  /** A vehicle grows and shrinks over this distance at the ends, rather than appear at once. */
  fadeLengthM: number;
  getHeight?(distanceM: number): number;
}

export interface Vehicle {
  route: Route;
  /** Colours the parts of the model that have the `painted` pattern. */
  color?: string;
  getDistance(timeSeconds: number): number;
}

/** Returns a vehicle that starts again from the beginning when it reaches the end of `route`. */
export function createLoopingVehicle(route: Route, startM: number, speedMps: number): Vehicle {
  return { route, getDistance: (time) => (startM + time * speedMps) % route.path.lengthM };
}

/** Instances of one model, which faces along x. Each pass of the model costs one draw call. */
export class Fleet {
  readonly group = new Group();
  private readonly matrices: InstancedBufferAttribute;
  private readonly placement = new Object3D();

  constructor(
    model: Scenery,
    private readonly vehicles: Vehicle[],
    private readonly lengthM: number,
  ) {
    const colors = vehicles.flatMap((vehicle) => new Color(vehicle.color ?? 'white').toArray());
    const colorAttribute = new InstancedBufferAttribute(new Float32Array(colors), 3);
    this.matrices = new InstancedBufferAttribute(new Float32Array(16 * vehicles.length), 16);
    this.matrices.setUsage(DynamicDrawUsage);
    if (vehicles.length === 0) return;
    const meshes = model.createMeshes((geometry, material) => {
      const mesh = new InstancedMesh(geometry, material, vehicles.length);
      mesh.instanceMatrix = this.matrices;
      mesh.instanceColor = colorAttribute;
      return mesh;
    });
    // The shadow map is redrawn only when the sun or the camera's target moves.
    for (const mesh of meshes) mesh.castShadow = false;
    this.group.add(...meshes);
  }

  update(timeSeconds: number): void {
    const { placement } = this;
    this.vehicles.forEach(({ route, getDistance }, index) => {
      const { path, offsetM, fadeLengthM, getHeight = () => 0 } = route;
      const distanceM = getDistance(timeSeconds);
      const [x, z] = path.getPoint(distanceM);
      const angle = path.getAngle(distanceM, this.lengthM);
      const heightM = getHeight(distanceM);
      const distanceToEndM = Math.min(distanceM, path.lengthM - distanceM);
      placement.position.set(x - Math.sin(angle) * offsetM, heightM, z + Math.cos(angle) * offsetM);
      placement.rotation.set(0, -angle, Math.atan(getHeight(distanceM + 1) - heightM));
      placement.scale.setScalar(MathUtils.smoothstep(distanceToEndM, 0, fadeLengthM));
      placement.updateMatrix();
      placement.matrix.toArray(this.matrices.array, 16 * index);
    });
    this.matrices.needsUpdate = true;
  }

  dispose(): void {
    for (const mesh of this.group.children) (mesh as InstancedMesh).dispose();
  }
}

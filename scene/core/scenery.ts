import { type BufferGeometry, type Material, Matrix4, Mesh, Vector3 } from 'three';

import { foamMaterial } from '../materials/foam';
import { glowMaterial } from '../materials/glow';
import { groundMaterial, pavingMaterial } from '../materials/ground';
import { lineMaterial, overlayLineMaterial } from '../materials/line';
import { solidMaterial } from '../materials/solid';
import { treeDepthMaterial, treeMaterial } from '../materials/tree';
import { waterMaterial } from '../materials/water';
import { MeshBuilder } from './meshBuilder';
import type { Point, Point3 } from './path';

/** The camera layer of everything that the canal reflects. */
export const REFLECTED_LAYER = 1;

interface Pass {
  material: Material;
  depthMaterial?: Material;
  castsShadow?: boolean;
  isReflected?: boolean;
}

/** In drawing order. */
const PASSES = {
  ground: { material: groundMaterial },
  water: { material: waterMaterial },
  solids: { material: solidMaterial, castsShadow: true },
  reflectedSolids: { material: solidMaterial, castsShadow: true, isReflected: true },
  paving: { material: pavingMaterial },
  trees: { material: treeMaterial, depthMaterial: treeDepthMaterial, castsShadow: true },
  foam: { material: foamMaterial },
  cables: { material: lineMaterial, isReflected: true },
  outlines: { material: lineMaterial },
  overlayLines: { material: overlayLineMaterial },
  glows: { material: glowMaterial },
  reflectedGlows: { material: glowMaterial, isReflected: true },
} satisfies Record<string, Pass>;

type PassName = keyof typeof PASSES;
type MeshFactory = (geometry: BufferGeometry, material: Material) => Mesh;

const PASS_NAMES = Object.keys(PASSES) as PassName[];

/** A local coordinate system on the ground. Its x axis is turned by `angleRadians` towards z. */
export interface Frame {
  center: Point;
  angleRadians: number;
}

/** One mesh builder for each pass. Elements add their shapes to it. */
export class Scenery {
  private readonly transform = new Matrix4();
  readonly builders = Object.fromEntries(
    PASS_NAMES.map((name) => [name, new MeshBuilder(this.transform)]),
  ) as Record<PassName, MeshBuilder>;
  /** Where lamps light the ground at night. */
  readonly lightPools: { center: Point; radiusM: number }[] = [];

  /** Calls `addShapes`, whose coordinates are then relative to `frame` and multiplied by `scale`. */
  addInFrame({ center, angleRadians }: Frame, addShapes: () => void, scale = 1): void {
    const previous = this.transform.clone();
    const local = new Matrix4().makeRotationY(-angleRadians).setPosition(center[0], 0, center[1]);
    this.transform.multiply(local.scale(new Vector3().setScalar(scale)));
    addShapes();
    this.transform.copy(previous);
  }

  addLightPool(position: Point3, radiusM: number): void {
    const { x, z } = new Vector3(...position).applyMatrix4(this.transform);
    this.lightPools.push({ center: [x, z], radiusM });
  }

  createMeshes(createMesh: MeshFactory = (geometry, material) => new Mesh(geometry, material)) {
    return PASS_NAMES.filter((name) => !this.builders[name].isEmpty).map((name) => {
      const pass: Pass = PASSES[name];
      const mesh = createMesh(this.builders[name].createGeometry(), pass.material);
      mesh.renderOrder = PASS_NAMES.indexOf(name);
      mesh.frustumCulled = false;
      mesh.castShadow = pass.castsShadow ?? false;
      mesh.customDepthMaterial = pass.depthMaterial;
      if (pass.isReflected) mesh.layers.enable(REFLECTED_LAYER);
      return mesh;
    });
  }
}

import {
  type Camera,
  PerspectiveCamera,
  type Scene,
  Vector3,
  type WebGLRenderer,
  WebGLRenderTarget,
} from 'three';

import { REFLECTED_LAYER } from '../core/scenery';
import { uniforms } from '../materials/uniforms';

const RESOLUTION_RATIO = 0.75;
const MIRROR = new Vector3(1, -1, 1);

/** Renders bridges, ships and the waterfront from below the water, for the water's material. */
export class Reflection {
  private readonly target = new WebGLRenderTarget();
  private readonly camera = new PerspectiveCamera();

  constructor() {
    this.camera.layers.set(REFLECTED_LAYER);
    uniforms.reflectionMap.value = this.target.texture;
  }

  setSize(width: number, height: number): void {
    this.target.setSize(Math.ceil(width * RESOLUTION_RATIO), Math.ceil(height * RESOLUTION_RATIO));
  }

  render(renderer: WebGLRenderer, scene: Scene, viewCamera: Camera): void {
    const { camera } = this;
    const direction = viewCamera.getWorldDirection(new Vector3()).multiply(MIRROR);
    camera.position.copy(viewCamera.position).multiply(MIRROR);
    camera.up.set(0, -1, 0);
    camera.lookAt(direction.add(camera.position));
    camera.updateMatrixWorld();
    camera.projectionMatrix.copy(viewCamera.projectionMatrix);
    uniforms.reflectionMatrix.value.multiplyMatrices(
      camera.projectionMatrix,
      camera.matrixWorldInverse,
    );
    renderer.setRenderTarget(this.target);
    renderer.setClearAlpha(0);
    renderer.render(scene, camera);
    renderer.setRenderTarget(null);
    renderer.setClearAlpha(1);
  }
}

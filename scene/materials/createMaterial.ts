import {
  DoubleSide,
  ShaderMaterial,
  type ShaderMaterialParameters,
  UniformsLib,
  UniformsUtils,
} from 'three';

import { ATMOSPHERE_GLSL } from './atmosphere.glsl';
import { LIGHTING_GLSL } from './lighting.glsl';
import { uniforms } from './uniforms';

const VARYINGS_GLSL = /* glsl */ `
  varying vec3 vPosition;
  varying vec3 vNormal;
  varying vec3 vColor;
  varying vec4 vSurface; // The pattern's coordinates, the pattern and its parameter.
`;

const VERTEX_PRELUDE_GLSL = /* glsl */ `
  attribute vec3 color;
  attribute vec4 surface;
  uniform vec2 viewportSize;
  uniform float night;

  void setVaryings() {
    mat4 transform = modelMatrix;
    vColor = color;
    #ifdef USE_INSTANCING
      transform *= instanceMatrix;
    #endif
    #if defined(USE_INSTANCING_COLOR) && defined(PAINTED)
      if (int(surface.z) == PAINTED) vColor *= instanceColor;
    #endif
    vPosition = (transform * vec4(position, 1.0)).xyz;
    vNormal = mat3(transform) * normal;
    vSurface = surface;
  }

  float getMetresPerPixel(vec4 viewPosition) {
    return -2.0 * viewPosition.z / (projectionMatrix[1][1] * viewportSize.y);
  }
`;

const DEFAULT_VERTEX_SHADER = /* glsl */ `
  void main() {
    setVaryings();
    gl_Position = projectionMatrix * viewMatrix * vec4(vPosition, 1.0);
  }
`;

interface MaterialOptions extends ShaderMaterialParameters {
  /** Each becomes a GLSL constant: `roofTiles` is `ROOF_TILES`. */
  patterns?: Record<string, number>;
}

/** Creates a material for `MeshBuilder` geometry. `lights: true` adds the lighting functions. */
export function createMaterial({ patterns = {}, ...options }: MaterialOptions): ShaderMaterial {
  const constants = Object.entries(patterns).map(([name, value]): [string, number] => [
    name.replace(/[A-Z]/g, '_$&').toUpperCase(),
    value,
  ]);
  const vertexShader = options.vertexShader ?? DEFAULT_VERTEX_SHADER;
  const library = ATMOSPHERE_GLSL + (options.lights ? LIGHTING_GLSL : '');
  const lightUniforms = options.lights ? UniformsUtils.clone(UniformsLib.lights) : {};
  return new ShaderMaterial({
    side: DoubleSide,
    ...options,
    defines: Object.fromEntries(constants),
    uniforms: { ...lightUniforms, ...uniforms, ...options.uniforms },
    vertexShader: VARYINGS_GLSL + VERTEX_PRELUDE_GLSL + vertexShader,
    fragmentShader: VARYINGS_GLSL + library + (options.fragmentShader ?? ''),
  });
}

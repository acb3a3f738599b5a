import { CustomBlending, OneFactor, OneMinusSrcColorFactor, ZeroFactor } from 'three';

import { createMaterial } from './createMaterial';

/** A light that shows at night. The parameter is the radius of its halo in metres. */
export const glowMaterial = createMaterial({
  transparent: true,
  depthWrite: false,
  forceSinglePass: true,
  // Screen blending, so that a row of distant lamps keeps its colour. Alpha stays as it is.
  blending: CustomBlending,
  blendSrc: OneFactor,
  blendDst: OneMinusSrcColorFactor,
  blendSrcAlpha: ZeroFactor,
  blendDstAlpha: OneFactor,
  vertexShader: /* glsl */ `
    const float MIN_RADIUS_PIXELS = 3.5;

    void main() {
      setVaryings();
      vec4 viewPosition = viewMatrix * vec4(vPosition, 1.0);
      float radius = max(surface.w, MIN_RADIUS_PIXELS * getMetresPerPixel(viewPosition));
      vSurface.w = sqrt(surface.w / radius) * length(vNormal);
      viewPosition.xyz -= normalize(viewPosition.xyz) * surface.w * 0.6;
      viewPosition.xy += surface.xy * radius * step(0.01, night);
      gl_Position = projectionMatrix * viewPosition;
    }
  `,
  fragmentShader: /* glsl */ `
    void main() {
      float radius = length(vSurface.xy);
      float halo = 0.6 * pow3(saturate(1.0 - radius));
      float core = exp(-pow2(radius * 5.0));
      vec3 color = sqrt(vColor) * (halo + core) + 0.5 * core;
      gl_FragColor = vec4(saturate(color) * vSurface.w * night * (1.0 - 0.95 * getHaze(vPosition)), 0.0);
    }
  `,
});

import { createMaterial } from './createMaterial';

export const FoamPattern = {
  /** Coordinates: metres along the shore, and metres from it. The parameter is the width. */
  shore: 0,
  /** Coordinates: ship lengths behind the bow, and half beams from the keel. */
  wake: 1,
} as const;

/** Length of a wake, with the ship, in ship lengths. */
export const WAKE_LENGTH_RATIO = 2.6;

export const foamMaterial = createMaterial({
  lights: true,
  transparent: true,
  depthWrite: false,
  forceSinglePass: true,
  patterns: FoamPattern,
  fragmentShader: /* glsl */ `
    void main() {
      float bubbles = getNoise(vPosition.xz + 0.6 * time, 17.0);
      float swell = getNoise(vPosition.xz, 140.0);
      float across = abs(vSurface.y);
      float foam;
      float shallows;
      if (getPattern() == SHORE) {
        float nearness = saturate(1.0 - across / vSurface.w);
        float breaker = sin(across * 0.9 + time * 1.2 + swell * 16.0) * 0.5 + 0.5;
        foam = pow4(nearness) * (0.45 + 0.75 * breaker);
        shallows = 0.5 * pow2(nearness);
      } else {
        float behind = vSurface.x;
        float fade = getFalloff(0.5, ${WAKE_LENGTH_RATIO.toFixed(1)}, behind);
        float armOffset = 1.1 * sqrt(saturate(behind * 6.0)) + 1.25 * behind;
        float arms = exp(-pow2((across - armOffset) / (0.16 + 0.2 * behind)));
        float wash = smoothstep(0.85, 1.0, behind) * exp(-pow2(across / (0.45 + 0.35 * behind)));
        foam = fade * (0.62 * fade * arms + 0.9 * wash);
        shallows = 0.4 * fade * (wash + 0.4 * arms);
      }
      foam = smoothstep(0.2, 0.95, foam * (0.3 + 1.4 * bubbles));
      vec3 up = vec3(0.0, 1.0, 0.0);
      vec3 albedo = mix(vec3(0.04, 0.27, 0.29), vec3(0.8),
        foam / max(foam + shallows * (1.0 - foam), 0.001));
      vec3 color = albedo * getIrradiance(up, getSunlight(vPosition, up), 1.0, 0.04);
      gl_FragColor = vec4(finishColor(color), max(0.9 * foam, shallows));
    }
  `,
});

import { createMaterial } from './createMaterial';

export const waterMaterial = createMaterial({
  lights: true,
  depthTest: false,
  fragmentShader: /* glsl */ `
    uniform sampler2D reflectionMap;
    uniform mat4 reflectionMatrix;

    vec2 getWaveSlope(vec2 point, vec2 period, vec2 velocity) {
      return texture2D(noiseMap, (point + velocity * time) / period).rg - 0.5;
    }

    // Blurs vertically, as ripples stretch a reflection towards the viewer.
    vec4 getReflection(vec2 slope) {
      vec4 projected = reflectionMatrix * vec4(vPosition, 1.0);
      vec2 coordinates = projected.xy / projected.w * 0.5 + 0.5 + slope * vec2(0.035, 0.05);
      vec4 sum = vec4(0.0);
      for (int tap = -2; tap <= 2; tap++) {
        sum += texture2D(reflectionMap, coordinates + vec2(0.0, float(tap) * 0.003));
      }
      return sum / 5.0;
    }

    void main() {
      vec2 point = vPosition.xz;
      vec2 turned = mat2(0.8, 0.6, -0.6, 0.8) * point;
      float wind = 0.55 + 0.9 * getNoise(point + 2.0 * time, 1100.0);
      vec2 ripple = getWaveSlope(turned, vec2(37.0, 23.0), vec2(-0.9, 0.5));
      vec2 slope = wind * (
        0.3 * getWaveSlope(point, vec2(330.0, 170.0), vec2(0.8, 2.4))
        + 0.34 * getWaveSlope(turned, vec2(83.0, 131.0), vec2(1.5, -0.7))
        + 0.3 * ripple
      );
      vec3 normal = normalize(vec3(slope.x, 1.0, slope.y));
      vec3 view = normalize(vPosition - cameraPosition);
      vec3 mirrored = reflect(view, normal);
      mirrored.y = abs(mirrored.y);

      float sunlight = getSunlight(vPosition, vec3(0.0, 1.0, 0.0));
      float fresnel = 0.04 + 0.62 * pow(saturate(1.0 + dot(view, normal)), 4.5);
      vec3 depthColor = mix(vec3(0.004, 0.04, 0.085), vec3(0.007, 0.072, 0.115),
        saturate(0.5 + 2.0 * slope.y));
      vec3 color = depthColor * getIrradiance(normal, 0.4 + 0.6 * sunlight, 1.0, 0.0);
      color = mix(color, getSkyColor(normalize(mirrored + vec3(0.0, 0.08, 0.0))), fresnel);
      float alignment = max(dot(mirrored, lightDirection), 0.0);
      // Facets too small to draw, and steeper than the waves, flash around the sun's reflection.
      vec2 facet = slope + 1.1 * getWaveSlope(point, vec2(41.0, 59.0), vec2(0.7, -1.3))
        + 0.6 * ripple;
      float facetAlignment = dot(normalize(vec3(facet.x, 1.0, facet.y)),
        normalize(lightDirection - view));
      float glitter = 3.0 * pow(max(facetAlignment, 0.0), 1400.0) + 1.5 * pow(alignment, 400.0)
        + 0.1 * pow(alignment, 24.0);
      color += lightColor * sunlight * glitter;

      // The reflection is already in display colours, with premultiplied alpha.
      vec4 reflection = getReflection(slope) * mix(0.2 + 0.5 * fresnel, 0.72, night);
      gl_FragColor = vec4(finishColor(color) * (1.0 - reflection.a) + reflection.rgb, 1.0);
    }
  `,
});

import { Mesh, SphereGeometry } from 'three';

import { createMaterial } from '../materials/createMaterial';

const skyMaterial = createMaterial({
  depthWrite: false,
  depthTest: false,
  vertexShader: /* glsl */ `
    void main() {
      vPosition = position;
      gl_Position = (projectionMatrix * vec4(mat3(viewMatrix) * position, 1.0)).xyww;
    }
  `,
  fragmentShader: /* glsl */ `
    float getStars(vec3 direction) {
      vec2 grid = 70.0 * vec2(atan(direction.x, direction.z), direction.y);
      vec2 cell = floor(grid);
      vec2 center = 0.2 + 0.6 * vec2(getHash(cell + 17.0), getHash(cell + 43.0));
      float brightness = 0.6 * pow(getHash(cell), 30.0);
      return brightness * getFalloff(0.0, 0.13, distance(fract(grid), center));
    }

    vec3 addClouds(vec3 color, vec3 direction) {
      vec2 point = direction.xz / (max(direction.y, 0.0) + 0.12) + 0.004 * time;
      float density = 0.75 * getNoise(point, 13.0) + 0.25 * getNoise(point, 3.1);
      float litSide = saturate(0.55
        + 5.0 * (density - getNoise(point + 0.2 * sunDirection.xz, 13.0)));
      float towardsSun = dot(direction, sunDirection) * 0.5 + 0.5;
      vec3 cloud = 0.85 * horizonColor + litSide
        * (0.24 * lightColor * (1.0 - 0.8 * night) + 0.7 * sunGlowColor * pow2(towardsSun));
      return mix(color, cloud,
        0.85 * smoothstep(0.53, 0.72, density) * smoothstep(0.02, 0.14, direction.y));
    }

    void main() {
      vec3 direction = normalize(vPosition);
      vec3 haze = getHazeColor(direction);
      vec3 color = getSkyColor(direction);
      color += pow4(night) * getStars(direction) * smoothstep(0.04, 0.2, direction.y);
      float sunAngle = distance(direction, sunDirection);
      color += sunGlowColor * exp(-sunAngle * 14.0) * (1.0 - night);
      color += vec3(14.0, 9.0, 5.0) * getFalloff(0.015, 0.019, sunAngle);
      float moonAngle = distance(direction, lightDirection);
      color += pow4(night) * vec3(0.8, 0.88, 1.0)
        * (2.0 * getFalloff(0.014, 0.016, moonAngle) + 0.1 * exp(-moonAngle * 16.0));
      color = addClouds(color, direction);

      // Two ranges of hills rise from the haze on the horizon.
      vec2 bearing = normalize(direction.xz);
      for (int range = 0; range < 2; range++) {
        float relief = textureLod(noiseMap, bearing * 0.55 + 0.37 * float(range), 0.0).b;
        float ridge = (0.06 - 0.025 * float(range)) * (0.12 + pow2(relief));
        vec3 hill = haze * mix(vec3(1.0), vec3(0.66, 0.72, 0.8),
          (0.6 + 0.4 * float(range)) * smoothstep(0.0, 0.026, direction.y));
        color = mix(color, hill, getFalloff(-0.001, 0.001, direction.y - ridge));
      }
      gl_FragColor = vec4(toDisplayColor(direction.y < 0.0 ? haze : mix(color, haze, flightHaze)),
        1.0);
    }
  `,
});

export function createSky(): Mesh {
  const sky = new Mesh(new SphereGeometry(100, 16, 8), skyMaterial);
  sky.renderOrder = -1;
  sky.frustumCulled = false;
  return sky;
}

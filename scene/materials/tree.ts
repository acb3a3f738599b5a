import { CanvasTexture } from 'three';

import { Random } from '../core/random';
import { createMaterial } from './createMaterial';

/** The crowns of the foliage texture. The parameter is the crown's radius in metres. */
export const TreePattern = { round: 0, spreading: 1, cypress: 2, pine: 3 } as const;

const TILE_SIZE = 256;
const CLUMP_COUNT = 46;
const LEAVES_PER_CLUMP = 42;

/** Half width and half height of each crown, as a share of its tile, in pattern order. */
const CROWN_EXTENTS = [
  [0.74, 0.74],
  [0.78, 0.62],
  [0.24, 0.88],
  [0.78, 0.42],
] as const;

/** Paints clumps of leaves. Red and green hold the normal, and blue the brightness. */
function paintCrown(context: CanvasRenderingContext2D, extentX: number, extentY: number): void {
  const random = new Random(extentY * 1000);
  const clumpRadius = 0.08 + 0.16 * Math.min(extentX, extentY);
  for (let clump = 0; clump < CLUMP_COUNT; clump += 1) {
    // From the rim inwards, so that the nearest clumps are painted last.
    const reach = Math.sqrt(1 - clump / CLUMP_COUNT) * random.getNumber(0.85, 1);
    const [clumpX, clumpY] = [reach * Math.cos(2.4 * clump), reach * Math.sin(2.4 * clump)];
    const taper = 1 - 0.3 * Math.max(0, clumpY);
    for (let leaf = 0; leaf < LEAVES_PER_CLUMP; leaf += 1) {
      const [angle, spread] = [random.getNumber(0, 2 * Math.PI), Math.sqrt(random.getNumber())];
      const [leafX, leafY] = [spread * Math.cos(angle), spread * Math.sin(angle)];
      const red = 128 + 127 * (0.55 * clumpX + 0.42 * leafX);
      const green = 128 + 127 * (0.55 * clumpY + 0.42 * leafY);
      const blue = 150 + 45 * leafY + 25 * clumpY + random.getNumber(-35, 35);
      context.fillStyle = `rgb(${red} ${green} ${blue})`;
      context.beginPath();
      const x = clumpX * extentX * taper + leafX * clumpRadius;
      context.ellipse(x, clumpY * extentY + leafY * clumpRadius, 0.05, 0.03, 5 * angle, 0, 7);
      context.fill();
    }
  }
}

function createFoliageTexture(): CanvasTexture {
  const canvas = document.createElement('canvas');
  canvas.width = TILE_SIZE * CROWN_EXTENTS.length;
  canvas.height = TILE_SIZE;
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  CROWN_EXTENTS.forEach(([extentX, extentY], index) => {
    const scale = TILE_SIZE / 2.1;
    context.setTransform(scale, 0, 0, -scale, (index + 0.5) * TILE_SIZE, TILE_SIZE / 2);
    paintCrown(context, extentX, extentY);
  });
  const texture = new CanvasTexture(canvas);
  texture.premultiplyAlpha = true;
  return texture;
}

/** A crown is a quad that faces the camera, or the sun in the shadow pass. */
const options = {
  uniforms: { foliageMap: { value: createFoliageTexture() } },
  vertexShader: /* glsl */ `
    void main() {
      setVaryings();
      vec3 offset = vec3(surface.xy * surface.w, 0.0) * mat3(viewMatrix);
      vPosition += offset;
      gl_Position = projectionMatrix * viewMatrix * vec4(vPosition, 1.0);
      vSurface.xy = (surface.xy * 0.5 + 0.5 + vec2(surface.z, 0.0))
        / vec2(${CROWN_EXTENTS.length}.0, 1.0);
    }
  `,
};

export const treeMaterial = createMaterial({
  ...options,
  lights: true,
  alphaToCoverage: true,
  fragmentShader: /* glsl */ `
    uniform sampler2D foliageMap;

    void main() {
      vec4 foliage = texture2D(foliageMap, vSurface.xy);
      if (foliage.a < 0.2) discard;
      vec3 leaf = foliage.rgb / foliage.a;
      vec2 slope = leaf.rg * 2.0 - 1.0;
      vec3 normal = normalize(vec3(slope, sqrt(saturate(1.0 - dot(slope, slope))))
        * mat3(viewMatrix));
      // Samples the shadow on the sunny side of the crown, which its own quad cannot shade.
      float sunlight = getSunlight(vPosition + lightDirection * vSurface.w, lightDirection);
      float lampLight = 1.3 * getGroundLight(vPosition).g * (0.7 - 0.5 * normal.y);
      vec3 irradiance = getIrradiance(normal, 0.85 * sunlight, 1.0, lampLight)
        + 0.1 * lightColor * sunlight;
      gl_FragColor = vec4(finishColor(vColor * 2.6 * pow2(leaf.b) * irradiance),
        smoothstep(0.2, 0.6, foliage.a));
    }
  `,
});

export const treeDepthMaterial = createMaterial({
  ...options,
  fragmentShader: /* glsl */ `
    uniform sampler2D foliageMap;

    void main() {
      if (texture2D(foliageMap, vSurface.xy).a < 0.5) discard;
      gl_FragColor = vec4(1.0);
    }
  `,
});

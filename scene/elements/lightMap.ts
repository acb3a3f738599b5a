import { CanvasTexture } from 'three';

import { SITE_RADIUS_M } from '../../src/domain/scene/site';
import { getDistanceFromCenter } from '../core/path';
import type { Scenery } from '../core/scenery';
import type { SiteLayout } from '../layout/siteLayout';

const SIZE = 2048;
const POOL_SPRITE_SIZE = 32;
const OCCLUSION_RADIUS_M = 600;
const OCCLUSION_STROKE_WIDTHS_M = [2, 5, 9];

function createContext(size: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
  // A canvas in main memory: thousands of small shapes are slower on the GPU.
  return canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
}

function createPoolSprite(): HTMLCanvasElement {
  const context = createContext(POOL_SPRITE_SIZE);
  const radius = POOL_SPRITE_SIZE / 2;
  const gradient = context.createRadialGradient(radius, radius, 0, radius, radius, radius);
  gradient.addColorStop(0, 'rgb(0 190 0)');
  gradient.addColorStop(0.4, 'rgb(0 105 0)');
  gradient.addColorStop(1, 'black');
  context.fillStyle = gradient;
  context.fillRect(0, 0, POOL_SPRITE_SIZE, POOL_SPRITE_SIZE);
  return context.canvas;
}

/** Bakes a top view of the site: red for the shade beside walls, green for lamp light. */
export function createLightMap({ lightPools }: Scenery, { buildings }: SiteLayout): CanvasTexture {
  const context = createContext(SIZE);
  context.fillRect(0, 0, SIZE, SIZE);
  const scale = SIZE / (2 * SITE_RADIUS_M);
  context.setTransform(scale, 0, 0, scale, SIZE / 2, SIZE / 2);
  context.globalCompositeOperation = 'lighter';

  context.strokeStyle = 'rgb(58 0 0)';
  context.lineJoin = 'round';
  for (const { ring, center } of buildings) {
    if (getDistanceFromCenter(center) > OCCLUSION_RADIUS_M) continue;
    context.beginPath();
    for (const point of ring) context.lineTo(...point);
    context.closePath();
    for (const widthM of OCCLUSION_STROKE_WIDTHS_M) {
      context.lineWidth = widthM;
      context.stroke();
    }
  }

  const sprite = createPoolSprite();
  for (const { center, radiusM } of lightPools) {
    context.drawImage(sprite, center[0] - radiusM, center[1] - radiusM, 2 * radiusM, 2 * radiusM);
  }
  const texture = new CanvasTexture(context.canvas);
  texture.flipY = false;
  texture.anisotropy = 4;
  return texture;
}

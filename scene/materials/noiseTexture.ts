import { DataTexture, LinearFilter, LinearMipmapLinearFilter, RepeatWrapping } from 'three';

import { Random } from '../core/random';

const SIZE = 256;
const WAVE_COUNT = 56;

/**
 * Returns a tiling sum of sine waves. Red and green hold its slope, for water; blue holds its
 * height, for clouds and grass; alpha holds white noise.
 */
export function createNoiseTexture(): DataTexture {
  const random = new Random(7);
  const waves = Array.from({ length: WAVE_COUNT }, (_, index) => {
    const frequency = 1.5 * 22 ** (index / WAVE_COUNT);
    const angle = random.getNumber(0, 2 * Math.PI);
    const [directionX, directionY] = [Math.cos(angle), Math.sin(angle)];
    return {
      directionX,
      directionY,
      cyclesX: Math.round(frequency * directionX),
      cyclesY: Math.round(frequency * directionY),
      phase: Math.floor(random.getNumber(0, SIZE)),
      amplitude: frequency ** -0.7,
    };
  });
  const sines = Float32Array.from({ length: SIZE }, (_, step) =>
    Math.sin((2 * Math.PI * step) / SIZE),
  );
  const pixels = new Uint8ClampedArray(4 * SIZE * SIZE);
  for (let index = 0; index < SIZE * SIZE; index += 1) {
    let [slopeX, slopeY, height] = [0, 0, 0];
    for (const wave of waves) {
      const step = wave.cyclesX * (index % SIZE) + wave.cyclesY * Math.floor(index / SIZE);
      const sine = sines[(step + wave.phase) & (SIZE - 1)] as number;
      slopeX += sine * wave.directionX;
      slopeY += sine * wave.directionY;
      height += sine * wave.amplitude;
    }
    const channels = [128 + 11 * slopeX, 128 + 11 * slopeY, 128 + 22 * height];
    pixels.set([...channels, random.getNumber(0, 255)], 4 * index);
  }
  const texture = new DataTexture(new Uint8Array(pixels.buffer), SIZE, SIZE);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.anisotropy = 4;
  texture.needsUpdate = true;
  return texture;
}

import jsQR from 'jsqr';

const PIXELS_PER_MODULE = 4;

/** Decodes a QR code from its SVG, whose dark modules are horizontal strokes. */
export function decodeQrSvg(svg: string): string | undefined {
  const size = Number(/viewBox="0 0 (\d+)/.exec(svg)[1]) * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  const path = /stroke="[^"]+" d="([^"]+)"/.exec(svg)[1];
  let column = 0;
  let row = 0;
  for (const [, command, x, y] of path.matchAll(/([Mmh])([\d.]+) ?([\d.]*)/g)) {
    if (command === 'M') [column, row] = [0, Math.floor(Number(y))];
    for (let line = 0; command === 'h' && line < PIXELS_PER_MODULE; line += 1) {
      const start = (row * PIXELS_PER_MODULE + line) * size + column * PIXELS_PER_MODULE;
      pixels.fill(0, start * 4, (start + Number(x) * PIXELS_PER_MODULE) * 4);
    }
    column += Number(x);
  }
  return jsQR(pixels, size, size)?.data;
}

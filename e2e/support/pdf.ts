import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

const A4_POINTS = { width: 595, height: 842 };

/** Prints `html` in a new tab, with the paper size that the app gives the phone's printer. */
export async function printPdf(page: Page, html: string): Promise<Buffer> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({
    width: `${A4_POINTS.width / 72}in`,
    height: `${A4_POINTS.height / 72}in`,
  });
  await printPage.close();
  return pdf;
}

/** Returns the text of each page, with its white space collapsed. */
export function readPdfPages(pdf: Buffer): string[] {
  const text = execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
}

/** Returns the name of each font, without its subset prefix. */
export function listPdfFonts(pdf: Buffer): string[] {
  const rows = execFileSync('pdffonts', ['-'], { input: pdf, encoding: 'utf8' }).trim().split('\n');
  return rows.slice(2).map((row) => row.replace(/^[A-Z]{6}\+|\s.*$/g, ''));
}

export function renderFirstPage(pdf: Buffer): PNG {
  const options = ['-png', '-r', '150', '-singlefile', '-'];
  return PNG.sync.read(execFileSync('pdftoppm', options, { input: pdf }));
}

/** Counts the pixels of `image` that are exactly `color`, given as "#rrggbb". */
export function countPixels(image: PNG, color: string): number {
  const expectedValue = parseInt(color.slice(1), 16);
  let pixelCount = 0;
  for (let offset = 0; offset < image.data.length; offset += 4) {
    if (image.data.readUIntBE(offset, 3) === expectedValue) pixelCount += 1;
  }
  return pixelCount;
}

export function decodeQrCode({ data, width, height }: PNG): string | undefined {
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

import { ResolutionController } from './resolutionController';

function getPixelRatioAfter(durationsMs) {
  const controller = new ResolutionController(2);
  durationsMs.forEach((durationMs) => controller.recordFrame(durationMs));
  return controller.pixelRatio;
}

test('lowers the resolution when frames are slow', () => {
  expect(getPixelRatioAfter(Array(15).fill(60))).toBe(1.6);
});

test('ignores a single long frame', () => {
  expect(getPixelRatioAfter([900, ...Array(29).fill(16)])).toBe(2);
});

test('keeps the resolution at a steady 30 frames a second', () => {
  expect(getPixelRatioAfter(Array(60).fill(33.4))).toBe(2);
});

test('stops at the minimum resolution', () => {
  expect(getPixelRatioAfter(Array(600).fill(200))).toBe(0.75);
});

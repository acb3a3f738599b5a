import { createBoundsAround, getBoundsSizeM } from '../geometry';
import { getParcelsCamera, getZoomedInScale, PARCEL_SCALE } from './camera';
import { createViewport, intersectBounds } from './viewport';

const CENTER = [28.65, 41.25];

test('the camera holds two parcels that are kilometres apart', () => {
  const parcels = [createBoundsAround(CENTER, 60), createBoundsAround([28.72, 41.2], 40)];
  const camera = getParcelsCamera(parcels);
  expect(parcels.map((bounds) => intersectBounds(bounds, camera))).toEqual(parcels);
});

test('the camera shows the surroundings of a tiny parcel', () => {
  const camera = getParcelsCamera([createBoundsAround(CENTER, 5)]);
  expect(getBoundsSizeM(camera).widthM).toBeCloseTo(320);
});

test('two taps zoom from the whole plan to the parcels', () => {
  expect(getZoomedInScale(getZoomedInScale(45))).toBe(PARCEL_SCALE);
});

test('a tap still zooms in at the scale of parcels', () => {
  expect(getZoomedInScale(PARCEL_SCALE)).toBe(PARCEL_SCALE / 2);
});

test('the viewport includes the ground under the bottom padding', () => {
  const viewport = createViewport(createBoundsAround(CENTER, 800, 1200), 400, 100);
  expect(viewport.metresPerPoint).toBeCloseTo(2);
  expect(getBoundsSizeM(viewport.bounds).heightM).toBeCloseTo(1400, 0);
});

import { getBoundsCenter } from '../domain/geometry';
import { isInRings } from '../domain/map/hitTest';
import { getPathBounds } from '../domain/map/viewport';
import { openTestPlan } from '../testing/testPlan';
import { findOldParcelAt, isInPlan } from './mapRepository';
import { findOldParcel } from './planRepository';

let plan;

beforeAll(async () => {
  plan = await openTestPlan();
});

afterAll(() => plan.database.close());

const getRingCenter = (ring) => getBoundsCenter(getPathBounds(ring));

test('a position on an old parcel finds it', async () => {
  const { labelPosition } = await findOldParcel(plan, 'baklali-142-7');
  expect((await findOldParcelAt(plan, labelPosition)).id).toBe('baklali-142-7');
});

test('a position in a hole does not find the parcel around it', async () => {
  const { geometry } = await findOldParcel(plan, 'haracci-71-5');
  const [outerRing, hole] = geometry.coordinates;
  expect(isInRings(getRingCenter(hole), [outerRing])).toBe(true);
  expect((await findOldParcelAt(plan, getRingCenter(hole)))?.id).not.toBe('haracci-71-5');
});

test('each part of a multi-polygon finds its parcel', async () => {
  const { geometry } = await findOldParcel(plan, 'haracci-71-6');
  const parcels = await Promise.all(
    geometry.coordinates.map(([ring]) => findOldParcelAt(plan, getRingCenter(ring))),
  );
  expect(parcels.map((parcel) => parcel.id)).toEqual(['haracci-71-6', 'haracci-71-6']);
});

test("a corner of the plan's bounds, outside every plan area, is not in the plan", async () => {
  const { west, south } = plan.meta.bounds;
  expect(await isInPlan(plan, [west + 0.0001, south + 0.0001])).toBe(false);
});

import { readSceneSite } from '../../dev/sceneSite';
import { getDistanceM } from '../domain/geometry';
import { openTestPlan } from '../testing/testPlan';
import { findParcelResult } from './planRepository';

let plan;

function getParcelRowIds(site) {
  return JSON.parse(site.parcelsJson).map((parcel) => parcel.rowId);
}

beforeAll(async () => {
  plan = await openTestPlan();
});

afterAll(() => plan.database.close());

test('the site of a relocated parcel is centred on its allocation', async () => {
  const { allocation } = await findParcelResult(plan, 'baklali-142-7');
  const { newParcel } = allocation.parcels[0];

  const site = await readSceneSite(plan, 'baklali-142-7');

  expect(site.center).toEqual(newParcel.labelPosition);
  expect(site.subject.parcelRowId).toBe(newParcel.rowId);
  expect(getParcelRowIds(site)).toContain(newParcel.rowId);
});

test("the mass uses the whole parcel's rights", async () => {
  const { subject } = await readSceneSite(plan, 'baklali-142-7');

  expect(subject.mass.floorAreaM2).toBeCloseTo(4004 * 1.5);
});

test('a facility label states the same distance as the result', async () => {
  const { facilities } = await findParcelResult(plan, 'baklali-142-7');
  const [nearest] = facilities;

  const { labels } = await readSceneSite(plan, 'baklali-142-7');

  expect(labels).toContainEqual({
    kind: nearest.kind,
    title: nearest.names.en,
    detail: `${nearest.distanceM}\u00a0m`,
    position: nearest.position,
  });
});

test('a bridge kilometres away has its own surroundings', async () => {
  const home = await readSceneSite(plan, 'baklali-142-7');

  const site = await readSceneSite(plan, 'baklali-142-7', 'bridge-1');

  expect(getDistanceM(home.center, site.center)).toBeGreaterThan(5000);
  expect(getParcelRowIds(site).length).toBeGreaterThan(0);
  expect(getParcelRowIds(site)).not.toContain(home.subject.parcelRowId);
});

test('a parcel wholly in the canal is centred on its old outline and has no mass', async () => {
  const { oldParcel } = await findParcelResult(plan, 'cilingir-55-1');

  const site = await readSceneSite(plan, 'cilingir-55-1');

  expect(site.center).toEqual(oldParcel.labelPosition);
  expect(site.subject).toEqual({ oldGeometry: oldParcel.geometry, parcelRowId: null, mass: null });
});

import { openTestPlan } from '../testing/testPlan';
import { findNewParcelOrigins, findParcelResult, findParcelResults } from './planRepository';

let plan;

beforeAll(async () => {
  plan = await openTestPlan();
});

test('returns null for a parcel that the plan lacks', async () => {
  expect(await findParcelResult(plan, 'baklali-999-99')).toBeNull();
});

test('derives deduction, share and floor area from the allocation', async () => {
  const { allocation } = await findParcelResult(plan, 'baklali-142-7');

  expect(allocation).toMatchObject({
    totalAreaM2: 2002,
    deductionRatio: expect.closeTo(0.45),
    estimatedFloorAreaM2: 3003,
    parcels: [{ ownershipRatio: 0.5 }],
  });
});

test('reports no relocation for a parcel allocated in place', async () => {
  const { allocation } = await findParcelResult(plan, 'sazlibosna-118-23');

  expect(allocation.parcels[0].relocation).toBeNull();
});

test('infers no allocation from overlaps', async () => {
  expect(await findParcelResult(plan, 'boyalik-207-9')).toMatchObject({
    allocation: null,
    isAllocationUnknown: true,
  });
});

test.each([
  ['cilingir-55-1', 'canal'],
  ['cilingir-55-2', 'road'],
])('%s is wholly %s', async (id, kind) => {
  expect(await findParcelResult(plan, id)).toMatchObject({
    overlaps: [],
    remainders: [{ kind, percent: 100 }],
  });
});

test('keeps an unrestricted height apart from one that is not stated', async () => {
  const [logistics, park] = await findParcelResults(plan, ['tayakadin-310-2', 'tasoluk-88-1']);

  expect(logistics.overlaps[0].newParcel.rights.maxHeightM).toBe('unrestricted');
  expect(park.overlaps[0].newParcel.rights.maxHeightM).toBeNull();
});

test('the displayed shares of every parcel total 100%', async () => {
  const rows = await plan.database.getAll('SELECT id FROM old_parcels');
  const results = await findParcelResults(
    plan,
    rows.map((row) => row.id),
  );

  const totals = results.map(({ overlaps, remainders }) =>
    [...overlaps, ...remainders].reduce((sum, share) => sum + share.percent, 0).toFixed(1),
  );
  expect(new Set(totals)).toEqual(new Set(['100.0']));
});

test('traces an allocated parcel back to its owners, not to the ground under it', async () => {
  const { allocation } = await findParcelResult(plan, 'baklali-142-7');
  const { neighbourhood, block, parcel } = allocation.parcels[0].newParcel.number;

  const origins = await findNewParcelOrigins(plan, {
    neighbourhoodId: neighbourhood.id,
    block,
    parcel,
  });

  expect(origins.relation).toBe('allocation');
  expect(origins.oldParcels.map(({ id }) => id)).toContain('baklali-142-7');
});

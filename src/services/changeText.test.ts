import { getFormatters } from '../i18n/formatters';
import { PARCEL_IDS } from '../testing/planVersions';
import { openTestPlan, TEST_V2_PACKAGE_PATH } from '../testing/testPlan';
import { describeChanges } from './changeText';
import { readSnapshot } from './followSnapshots';

let firstPlan, secondPlan;

beforeAll(async () => {
  [firstPlan, secondPlan] = await Promise.all([openTestPlan(), openTestPlan(TEST_V2_PACKAGE_PATH)]);
});

function compareSnapshots(oldParcelId, before, after) {
  const context = { formatters: getFormatters('en'), plan: secondPlan, oldParcelId };
  return describeChanges(context, before, after);
}

async function compareVersions(oldParcelId) {
  const before = await readSnapshot(firstPlan, oldParcelId);
  return compareSnapshots(oldParcelId, before, await readSnapshot(secondPlan, oldParcelId));
}

/** Compares a parcel with a copy of itself whose entries went through `editEntries`. */
async function compareEdited(oldParcelId, editEntries) {
  const before = await readSnapshot(firstPlan, oldParcelId);
  return compareSnapshots(oldParcelId, before, { ...before, entries: editEntries(before.entries) });
}

const listValues = (groups) => groups.flatMap((group) => group.values);

test('a raised floor area ratio shows both values', async () => {
  expect(listValues(await compareVersions(PARCEL_IDS.rezoned))).toContainEqual({
    label: 'Floor area ratio',
    before: '1.00',
    after: '1.50',
  });
});

test('a moved allocation comes first, with its new number and distance', async () => {
  const [group] = await compareVersions(PARCEL_IDS.reallocated);

  expect(group.relation).toBe('allocation');
  expect(group.values).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ label: 'New parcel' }),
      expect.objectContaining({ label: 'Distance from the old parcel', before: '0\u00a0m' }),
    ]),
  );
});

test('an unchanged parcel has no differences', async () => {
  expect(await compareVersions(PARCEL_IDS.unchanged)).toEqual([]);
});

test('new parcels pair by number, not by order', async () => {
  expect(await compareEdited('cilingir-60-3', (entries) => [...entries].reverse())).toEqual([]);
});

test('a dropped allocation shows its zoning and area against "None"', async () => {
  const groups = await compareEdited(PARCEL_IDS.unchanged, (entries) => entries.slice(1));

  expect(listValues(groups)).toEqual([
    { label: 'Zoning', before: expect.stringContaining('Commercial'), after: 'None' },
    { label: 'Allocated area', before: '2,002\u00a0m²', after: 'None' },
  ]);
});

test('a right that is no longer stated does not show as 0', async () => {
  const groups = await compareEdited(PARCEL_IDS.unchanged, ([first, ...others]) => [
    { ...first, rights: { ...first.rights, far: null } },
    ...others,
  ]);

  expect(listValues(groups)).toEqual([
    { label: 'Floor area ratio', before: '1.50', after: 'Not stated' },
  ]);
});

test('land allocated in place lists a changed value once', async () => {
  const groups = await compareEdited(PARCEL_IDS.reallocated, (entries) =>
    entries.map((entry) =>
      entry.number?.parcel === entries[0].number.parcel ? { ...entry, planNote: 'Ayrık' } : entry,
    ),
  );

  expect(groups.filter((group) => group.title === groups[0].title)).toHaveLength(1);
});

test('a zoning type that the plan lacks keeps its Turkish name', async () => {
  const groups = await compareEdited(PARCEL_IDS.unchanged, ([first, ...others]) => [
    { ...first, zoningTypeId: 'retired', zoningNameTr: 'Fuar alanı' },
    ...others,
  ]);

  expect(listValues(groups)).toMatchObject([{ label: 'Zoning', after: 'Fuar alanı' }]);
});

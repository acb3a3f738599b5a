import { findParcelResults } from '../services/planRepository';
import { openTestPlan } from '../testing/testPlan';
import { createComparisonRows } from './comparisonRows';
import { getFormatters } from './formatters';

async function compareParcels(...ids) {
  const results = await findParcelResults(await openTestPlan(), ids);
  const rows = createComparisonRows(getFormatters('en'), results);
  return Object.fromEntries(rows.map(({ label, cells }) => [label, cells]));
}

test('takes the rights of an allocated parcel from its allocation', async () => {
  const rows = await compareParcels('baklali-142-7', 'dursunkoy-96-11');

  expect(rows['Floor area ratio'].map((cell) => cell.text)).toEqual(['1.50', '1.00']);
});

test('tells an unknown allocation from none', async () => {
  const rows = await compareParcels('boyalik-207-9', 'dursunkoy-96-11');

  expect(rows.Allocated.map((cell) => cell.text)).toEqual(['Unknown', 'No allocation']);
});

test('gives no building rights to a parcel that became canal', async () => {
  const rows = await compareParcels('cilingir-55-1', 'dursunkoy-96-11');

  expect([rows.Zoning[0].text, rows['Floor area ratio'][0].text]).toEqual(['Canal', '–']);
});

test('marks the shortest distance', async () => {
  const rows = await compareParcels('dursunkoy-96-11', 'cilingir-55-1');

  expect(rows.Canal.map((cell) => cell.isBest)).toEqual([false, true]);
});

test('marks the largest allocation', async () => {
  const rows = await compareParcels('baklali-142-7', 'sazlibosna-118-23', 'dursunkoy-96-11');

  expect(rows.Allocated.filter((cell) => cell.isBest)).toHaveLength(1);
});

import { getFormatters } from '../i18n/formatters';
import { findParcelResults } from '../services/planRepository';
import { openTestPlan } from '../testing/testPlan';
import { formatCsvCell, renderCsv } from './csv';

/** A semicolon outside quotes. */
const CELL_SEPARATOR = /;(?=(?:[^"]*"[^"]*")*[^"]*$)/;

let plan;
beforeAll(async () => {
  plan = await openTestPlan();
});
afterAll(() => plan.database.close());

async function createCsv(oldParcelIds, language = 'en') {
  const results = await findParcelResults(plan, oldParcelIds);
  return renderCsv(getFormatters(language), results, 'https://pafta.example');
}

async function readRecords(...oldParcelIds) {
  const lines = (await createCsv(oldParcelIds)).slice(1).trimEnd().split('\r\n');
  const [headers, ...rows] = lines.map((line) => line.split(CELL_SEPARATOR));
  return rows.map((cells) => Object.fromEntries(headers.map((name, i) => [name, cells[i]])));
}

test('starts with a byte order mark and separates cells with semicolons', async () => {
  expect(await createCsv(['baklali-142-7'], 'tr')).toMatch(
    /^\ufeffMahalle;Ada;Parsel;.*\r\nBaklalı;142;7;3640;/,
  );
});

test('leads with the allocation, with decimal commas', async () => {
  const [record] = await readRecords('baklali-142-7');

  expect(record).toMatchObject({
    'Row type': 'Allocated',
    'Allocated (m²)': '2002',
    'Owner’s share (%)': '50',
    'Deduction (%)': '45',
    'Floor area ratio': '1,5',
    'Max. height (m)': '18,5',
    'Estimated floor area (m²)': '3003',
    'Share of old area (%)': '',
    Link: 'https://pafta.example/p/baklali-142-7',
  });
});

test('lists shares of the old ground that total 100 for each parcel', async () => {
  const records = await readRecords('cilingir-60-3', 'hadimkoy-12-4', 'cilingir-55-1');
  const percents = records.map((record) => record['Share of old area (%)'].replace(',', '.'));

  expect(percents.reduce((sum, percent) => sum + Number(percent), 0)).toBeCloseTo(300);
});

test('leaves a right that the plan does not state empty', async () => {
  expect((await readRecords('tasoluk-88-1'))[0]['Floor area ratio']).toBe('');
});

test('names an unrestricted right', async () => {
  expect((await readRecords('tayakadin-310-2'))[0]['Max. height (m)']).toBe('Unrestricted');
});

test('leaves the block of a village parcel empty', async () => {
  expect((await readRecords('yassioren-0-15'))[0]).toMatchObject({ Block: '', Parcel: '15' });
});

test('carries the notices in every row, so that they survive filtering', async () => {
  for (const record of await readRecords('boyalik-207-9')) {
    expect(record.Notice).toMatch(/Sample data.*allocation is unknown.*Independent of any/);
  }
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['- note', "'- note"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [' =1+1', "' =1+1"],
  ['\tnote', `"'\tnote"`],
  ['1/2', "'1/2"],
  ['a;=1+1', '"a;=1+1"'],
  ['a,=1+1', '"a,=1+1"'],
  ['a\n=1+1', '"a\n=1+1"'],
  [`<b>&"'`, `"<b>&""'"`],
])('keeps the text %j as text', (text, expectedCell) => {
  expect(formatCsvCell(text)).toBe(expectedCell);
});

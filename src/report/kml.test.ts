import { getFormatters } from '../i18n/formatters';
import { createKmlDocument } from '../services/exportDocuments';
import { findParcelResult } from '../services/planRepository';
import { openTestPlan } from '../testing/testPlan';

let plan;
beforeAll(async () => {
  plan = await openTestPlan();
});
afterAll(() => plan.database.close());

async function createKml(oldParcelId, editResult = (_result) => {}) {
  const result = await findParcelResult(plan, oldParcelId);
  editResult(result);
  const context = { plan, formatters: getFormatters('en'), linkBaseUrl: 'https://pafta.example' };
  const { content } = await createKmlDocument(context, result);
  return { result, content, placemarks: content.split('<Placemark>').slice(1) };
}

test('has a placemark for each allocated and overlapping parcel and for the old one', async () => {
  const { result, placemarks } = await createKml('baklali-142-7');

  expect(placemarks).toHaveLength(1 + result.overlaps.length + 1);
});

test('leads with the allocated parcel and its rights', async () => {
  const { placemarks } = await createKml('baklali-142-7');

  expect(placemarks[0]).toMatch(/Allocated: 2,002\u00a0m².*1\/2 share.*Floor area ratio: 1\.50/);
});

test('writes longitude before latitude', async () => {
  const { placemarks } = await createKml('baklali-142-7');

  expect(placemarks.at(-1)).toMatch(/<coordinates>28\.\d+,41\.\d+ 28\./);
});

test('writes the legend colour as alpha, blue, green, red', async () => {
  const { placemarks } = await createKml('dursunkoy-96-11', ({ overlaps: [{ newParcel }] }) => {
    newParcel.zoningType = { ...newParcel.zoningType, legendColor: '#112233' };
  });

  expect(placemarks[0]).toContain('<PolyStyle><color>99332211</color>');
});

test('keeps the hole of a parcel', async () => {
  expect((await createKml('haracci-71-5')).placemarks.at(-1)).toContain('<innerBoundaryIs>');
});

test('keeps both parts of a parcel', async () => {
  const { placemarks } = await createKml('haracci-71-6');

  expect(placemarks.at(-1).match(/<Polygon>/g)).toHaveLength(2);
});

test('escapes a plan note for the HTML balloon and again for XML', async () => {
  const { content } = await createKml('dursunkoy-96-11', (result) => {
    result.overlaps[0].newParcel.planNote = '<b>&\u0001]]>';
  });

  expect(content).toContain('Plan note: &amp;lt;b&amp;gt;&amp;amp; ]]&amp;gt;');
});

test('states the sample notice and the disclaimer in every placemark', async () => {
  for (const placemark of (await createKml('baklali-142-7')).placemarks) {
    expect(placemark).toMatch(/Sample data, not the official plan.*Independent of any official/);
  }
});

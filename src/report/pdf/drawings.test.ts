import { createBoundsAround, getBoundsSizeM } from '../../domain/geometry';
import { getFormatters } from '../../i18n/formatters';
import { findReportData } from '../../services/reportRepository';
import { openTestPlan } from '../../testing/testPlan';
import { formatPosition, listCorners } from './corners';
import { createOldParcelDrawing } from './drawings';
import { findMarkerPosition } from './markerPosition';
import { MAIN_DRAWING_SIZE } from './reportData';
import { selectScaleLength } from './symbols';

const createSquare = ({ west, south, east, north }) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});

test.each([
  [19, 10],
  [20, 20],
  [499, 200],
  [5200, 5000],
])('selects a round scale bar of at most %d m', (maxLengthM, expectedLengthM) => {
  expect(selectScaleLength(maxLengthM)).toBe(expectedLengthM);
});

test('draws the scale bar as long as its label says', async () => {
  const plan = await openTestPlan();
  const [data] = await findReportData(plan, ['baklali-142-7'], 'https://pafta.example');
  await plan.database.close();
  const { width } = MAIN_DRAWING_SIZE;

  const { html } = createOldParcelDrawing(getFormatters('en'), data)(width);

  const [, lengthM, barWidth] =
    />(\d+)\u00a0m<\/text>\s*<rect x="[\d.]+" y="18" width="([\d.]+)"/.exec(html.source);
  const metresPerPoint = getBoundsSizeM(data.section.bounds).widthM / width;
  expect(barWidth * metresPerPoint).toBeCloseTo(Number(lengthM), 1);
});

test('moves the marker of a large parcel into its visible part', () => {
  const parcel = createSquare({ west: 0.75, south: -5, east: 9, north: 5 });

  const [x, y] = findMarkerPosition([5, 0], parcel, { west: 0, south: 0, east: 1, north: 1 });

  expect(x).toBeGreaterThan(0.75);
  expect(x).toBeLessThan(1);
  expect(y).toBeCloseTo(0.5);
});

test('names corners past Z with two letters', () => {
  const { coordinates } = createSquare(createBoundsAround([28.6, 41.2], 50));

  const corners = listCorners({ type: 'MultiPolygon', coordinates: Array(7).fill(coordinates) });

  expect(corners.slice(24).map((corner) => corner.name)).toEqual(['Y', 'Z', 'AA', 'AB']);
});

test('prints latitude before longitude', () => {
  expect(formatPosition([28.6526, 41.2588221])).toBe('41.258822, 28.652600');
});

import { createBoundsAround, getDistanceM } from '../domain/geometry';
import { MAP_BUDGET, measureDrawing } from '../domain/map/drawing';
import { isInRings } from '../domain/map/hitTest';
import { DEFAULT_MAP_LAYERS } from '../domain/map/layers';
import {
  createViewport,
  expandBounds,
  getPathBounds,
  intersectBounds,
} from '../domain/map/viewport';
import { openTestPlan } from '../testing/testPlan';
import { mapColors } from '../theme/mapColors';
import { getExactLevel } from './mapLevels';
import { readShapes } from './mapShapes';
import { readZoningView } from './mapZoningView';
import { findParcelResult } from './planRepository';
import { findNewParcelShapes } from './planShapes';

const VIEW_WIDTHS_M = [100, 400, 900, 2000, 5000, 16_000, 150_000];

let plan;
let result;

beforeAll(async () => {
  plan = await openTestPlan();
  result = await findParcelResult(plan, 'baklali-142-7');
});

afterAll(() => plan.database.close());

function createTestViewport(widthM, center = result.oldParcel.labelPosition) {
  return createViewport(createBoundsAround(center, widthM, widthM * 1.6), 390, 100);
}

function readView(widthM, layers = {}, center = undefined) {
  const viewport = createTestViewport(widthM, center);
  return readZoningView(plan, result, viewport, { ...DEFAULT_MAP_LAYERS, ...layers });
}

const getZoning = (view) => view.polygons.filter(({ fillColor }) => fillColor !== mapColors.water);
const getKeys = (shapes) => shapes.map((shape) => shape.key);
const findLines = (view, keyPart) => view.lines.filter(({ key }) => key.includes(keyPart));

test.each(VIEW_WIDTHS_M)(
  'a view %d m wide has zoning and stays within the budget',
  async (widthM) => {
    const view = await readView(widthM, { showsFullPlan: true });
    const { shapeCount, vertexCount } = measureDrawing(view);
    expect(getZoning(view).length).toBeGreaterThan(0);
    expect(shapeCount).toBeLessThanOrEqual(MAP_BUDGET.shapeCount);
    expect(vertexCount).toBeLessThanOrEqual(MAP_BUDGET.vertexCount);
  },
);

test.each(VIEW_WIDTHS_M)('keys are unique in a view %d m wide', async (widthM) => {
  const { polygons, lines } = await readView(widthM, { showsFullPlan: true });
  const keys = getKeys([...polygons, ...lines]);
  expect(new Set(keys).size).toBe(keys.length);
});

test('a close view draws every new parcel in view with its exact geometry', async () => {
  const parcels = await findNewParcelShapes(plan, createTestViewport(300).bounds);
  const drawnRings = getZoning(await readView(300)).map((polygon) => polygon.rings);
  expect(parcels.length).toBeGreaterThan(0);
  expect(drawnRings).toEqual(
    expect.arrayContaining(parcels.map((item) => item.geometry.coordinates)),
  );
});

test.each([300, 2500])('a parcel has its legend colour in a view %d m wide', async (widthM) => {
  const { labelPosition, zoningType } = result.allocation.parcels[0].newParcel;
  const view = await readView(widthM, { zoningOpacity: 0.5 }, labelPosition);
  const hits = view.polygons.filter(({ rings }) => isInRings(labelPosition, rings));
  expect(hits.map((polygon) => polygon.fillColor)).toEqual([`${zoningType.legendColor}80`]);
});

test('without the full plan, zoning lies within 1 km of the old or the allocated parcel', async () => {
  const areas = [result.oldParcel, result.allocation.parcels[0].newParcel].map(({ bounds }) =>
    expandBounds(bounds, 1000),
  );
  const isNearby = ({ rings }) =>
    areas.some((area) => intersectBounds(area, getPathBounds(rings[0])));
  expect(getZoning(await readView(30_000)).every(isNearby)).toBe(true);
  expect(getZoning(await readView(30_000, { showsFullPlan: true })).every(isNearby)).toBe(false);
});

test('a view far from the plan has no polygons', async () => {
  expect((await readView(1000, {}, [2.35, 48.85])).polygons).toEqual([]);
});

test('the layer switches remove zoning and roads', async () => {
  expect(findLines(await readView(600), ':roads').length).toBeGreaterThan(0);
  const view = await readView(600, { showsZoning: false, showsRoads: false });
  expect([...getZoning(view), ...findLines(view, ':roads')]).toEqual([]);
});

test('a line joins the old parcel to the parcel allocated elsewhere', async () => {
  const [, line] = findLines(await readView(2000), ':relocation:');
  expect(getDistanceM(...line.positions)).toBeCloseTo(
    result.allocation.parcels[0].relocation.distanceM,
    -1,
  );
});

test('after a pan, the shapes that remain keep their keys and their order', async () => {
  const [longitude, latitude] = result.oldParcel.labelPosition;
  const before = getKeys((await readView(400)).polygons);
  const after = getKeys((await readView(400, {}, [longitude, latitude + 0.002])).polygons);
  const remaining = before.filter((key) => after.includes(key));
  expect(remaining.length).toBeGreaterThan(10);
  expect(after.filter((key) => before.includes(key))).toEqual(remaining);
});

test('a small budget goes to the shapes in view before those around it', async () => {
  const { bounds } = createTestViewport(300);
  const parcels = await findNewParcelShapes(plan, bounds);
  const budget = { shapeCount: parcels.length, vertexCount: MAP_BUDGET.vertexCount };
  const shapes = await readShapes(plan, getExactLevel(plan, 'newParcels'), { bounds, budget });
  expect(shapes).toHaveLength(parcels.length);
  expect(shapes.every(({ paths }) => intersectBounds(bounds, getPathBounds(paths[0])))).toBe(true);
});

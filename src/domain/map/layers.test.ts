import { applyLayerChanges, DEFAULT_MAP_LAYERS } from './layers';

test('turning on the full plan turns on zoning', () => {
  const layers = { ...DEFAULT_MAP_LAYERS, showsZoning: false };
  expect(applyLayerChanges(layers, { showsFullPlan: true }).showsZoning).toBe(true);
});

test('turning off zoning turns off the full plan', () => {
  const layers = { ...DEFAULT_MAP_LAYERS, showsFullPlan: true };
  expect(applyLayerChanges(layers, { showsZoning: false }).showsFullPlan).toBe(false);
});

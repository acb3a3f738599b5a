export const ZONING_OPACITIES = [0.25, 0.5, 0.75, 1] as const;

export interface MapLayers {
  showsZoning: boolean;
  showsRoads: boolean;
  /** Extends the zoning layer from the parcels' surroundings to the whole plan. */
  showsFullPlan: boolean;
  zoningOpacity: number;
}

export const DEFAULT_MAP_LAYERS: MapLayers = {
  showsZoning: true,
  showsRoads: true,
  showsFullPlan: false,
  zoningOpacity: 0.75,
};

/** The full plan is part of the zoning layer, so it is never on without it. */
export function applyLayerChanges(layers: MapLayers, changes: Partial<MapLayers>): MapLayers {
  const changedLayers = { ...layers, ...changes };
  if (changes.showsFullPlan) return { ...changedLayers, showsZoning: true };
  return changedLayers.showsZoning ? changedLayers : { ...changedLayers, showsFullPlan: false };
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getBoundsSizeM, type Position } from '../domain/geometry';
import { getNeighboursCamera, getParcelsCamera, getPlanCamera } from '../domain/map/camera';
import { isInRings } from '../domain/map/hitTest';
import { applyLayerChanges, DEFAULT_MAP_LAYERS, type MapLayers } from '../domain/map/layers';
import type { ParcelResult } from '../domain/parcelResult';
import type { ZoningType } from '../domain/plan';
import { findZoningTypeAt } from '../services/mapRepository';
import { getParcelBounds, readZoningView, type ZoningView } from '../services/mapZoningView';
import { type MapCamera, useMapCamera } from './useMapCamera';
import { usePlanQuery } from './usePlan';

export interface TappedZoning {
  position: Position;
  zoningType: ZoningType;
}

interface ZoningMap {
  camera: MapCamera;
  layers: MapLayers;
  viewQuery: UseQueryResult<ZoningView>;
  tappedZoning: TappedZoning | null;
  /** Turning on the full plan also moves the camera to all of it. */
  changeLayers(changes: Partial<MapLayers>): void;
  /** Toggles the full plan, and zooms out just far enough to show zoning beyond the radius. */
  toggleNeighbours(): void;
  showParcels(): void;
  identifyZoning(position: Position): void;
}

/** The state of the Map screen. */
export function useZoningMap(result: ParcelResult, bottomPadding: number): ZoningMap {
  const parcelBounds = getParcelBounds(result);
  const camera = useMapCamera(getParcelsCamera(parcelBounds), bottomPadding);
  const { viewport } = camera;
  const [layers, setLayers] = useState(DEFAULT_MAP_LAYERS);
  const [tappedPosition, setTappedPosition] = useState<Position | null>(null);

  const viewQuery = usePlanQuery(
    ['zoningView', result.oldParcel.id, viewport, layers],
    (plan) => readZoningView(plan, result, viewport, layers),
    { keepsPreviousData: true },
  );
  const { data: zoningType } = usePlanQuery(['zoningTypeAt', tappedPosition], async (plan) =>
    tappedPosition ? findZoningTypeAt(plan, tappedPosition) : null,
  );

  function applyLayers(changes: Partial<MapLayers>): void {
    setLayers(applyLayerChanges(layers, changes));
    setTappedPosition(null);
  }

  return {
    camera,
    layers,
    viewQuery,
    tappedZoning: tappedPosition && zoningType ? { position: tappedPosition, zoningType } : null,
    changeLayers(changes) {
      applyLayers(changes);
      if (changes.showsFullPlan) camera.moveToBounds(getPlanCamera(result.plan.bounds));
    },
    toggleNeighbours() {
      applyLayers({ showsFullPlan: !layers.showsFullPlan });
      const neighbours = getNeighboursCamera(parcelBounds);
      const isTooClose =
        getBoundsSizeM(viewport.bounds).heightM < getBoundsSizeM(neighbours).heightM;
      if (!layers.showsFullPlan && isTooClose) camera.moveToBounds(neighbours);
    },
    showParcels: () => camera.moveToBounds(getParcelsCamera(parcelBounds)),
    identifyZoning(position) {
      const isDrawn = viewQuery.data?.polygons.some(({ rings }) => isInRings(position, rings));
      setTappedPosition(isDrawn ? position : null);
    },
  };
}

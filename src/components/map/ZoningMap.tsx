import { useState } from 'react';

import type { MapLabel } from '../../domain/map/labels';
import type { ParcelResult } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { useMyLocation } from '../../hooks/useMyLocation';
import { useOpenParcel } from '../../hooks/useOpenParcel';
import { usePlan } from '../../hooks/usePlan';
import { useZoningMap } from '../../hooks/useZoningMap';
import { useServices } from '../../platform/services';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { LayersSheet } from './LayersSheet';
import { LegendSheet } from './LegendSheet';
import { createBridgeLabels, createNeighbourhoodLabels, createParcelLabels } from './mapLabels';
import { MapTool, MapToolbar, useToolbarClearance } from './MapToolbar';
import { PlanMap } from './PlanMap';

/** Farther than this, in metres per point, the neighbourhoods' names would hide the zoning. */
const MAX_NEIGHBOURHOOD_SCALE = 25;

/** The Map screen once its parcel is read: header, map, toolbar and sheets. */
export function ZoningMap({ title, result }: { title: string; result: ParcelResult }) {
  const formatters = useFormatters();
  const { t, formatName } = formatters;
  const { haptics } = useServices();
  const { neighbourhoods } = usePlan();
  const openParcel = useOpenParcel();
  const map = useZoningMap(result, useToolbarClearance());
  const { camera, layers, viewQuery, tappedZoning } = map;
  const myLocation = useMyLocation(camera);
  const [openSheet, setOpenSheet] = useState<'layers' | 'legend' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const labels: MapLabel[] = [
    ...createParcelLabels(formatters, result),
    ...createBridgeLabels(formatters, viewQuery.data?.bridges ?? []),
  ];
  const { metresPerPoint } = camera.viewport;
  if (metresPerPoint <= MAX_NEIGHBOURHOOD_SCALE) {
    labels.push(...createNeighbourhoodLabels(formatters, neighbourhoods, metresPerPoint));
  }
  if (tappedZoning) {
    const { position, zoningType } = tappedZoning;
    const text = formatName(zoningType.names);
    labels.unshift({ kind: 'zoningType', text, position, placement: 'above' });
  }

  function toggleNeighbours(): void {
    haptics.trigger('selection');
    map.toggleNeighbours();
  }

  function openScene(): void {
    void openParcel({ oldParcelId: result.oldParcel.id, destination: 'Scene', asksFirst: true });
  }

  return (
    <>
      <ScreenHeader
        hasBackButton
        title={title}
        trailing={
          <IconButton
            icon="image-filter-center-focus"
            label={t('map.showParcel')}
            onPress={map.showParcels}
          />
        }
      />
      <PlanMap
        camera={camera}
        drawingQuery={viewQuery}
        labels={labels}
        userPosition={myLocation.position}
        onPress={map.identifyZoning}
      >
        <MapToolbar>
          <MapTool
            icon="layers-outline"
            label={t('map.layers.title')}
            onPress={() => setOpenSheet('layers')}
          />
          <MapTool
            icon="view-grid-outline"
            label={t('map.neighbours')}
            isOn={layers.showsFullPlan}
            onPress={toggleNeighbours}
          />
          <MapTool
            icon="palette-outline"
            label={t('map.legend.title')}
            onPress={() => setOpenSheet('legend')}
          />
          {myLocation.isOffered && (
            <MapTool
              icon="crosshairs-gps"
              label={t('map.location.title')}
              isBusy={myLocation.isLocating}
              onPress={() => void myLocation.locateUser()}
            />
          )}
          <MapTool icon="cube-outline" label={t('result.actions.scene')} onPress={openScene} />
        </MapToolbar>
      </PlanMap>
      {openSheet === 'layers' && (
        <LayersSheet layers={layers} onChange={map.changeLayers} onClose={closeSheet} />
      )}
      {openSheet === 'legend' && <LegendSheet result={result} onClose={closeSheet} />}
    </>
  );
}

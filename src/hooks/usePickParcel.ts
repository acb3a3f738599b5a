import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Position } from '../domain/geometry';
import { getZoomedInScale } from '../domain/map/camera';
import { isLargeEnoughToPick } from '../domain/map/picking';
import type { CadastreView } from '../services/mapCadastreView';
import { findOldParcelAt } from '../services/mapRepository';
import { useStores } from '../stores/storesContext';
import type { MapCamera } from './useMapCamera';
import { useOpenParcel } from './useOpenParcel';
import { usePlan } from './usePlan';
import { useShowToast } from './useShowToast';

/** Returns the handler of a tap in Pick from Map. A tap that may be ambiguous zooms in instead. */
export function usePickParcel(
  camera: MapCamera,
  viewQuery: UseQueryResult<CadastreView>,
): (position: Position) => void {
  const { t } = useTranslation();
  const plan = usePlan();
  const { queryForm } = useStores();
  const openParcel = useOpenParcel();
  const showToast = useShowToast();
  const { metresPerPoint } = camera.viewport;

  function zoomIn(position: Position): void {
    camera.moveToPosition(position, getZoomedInScale(metresPerPoint));
  }

  async function pickParcel(position: Position): Promise<void> {
    const oldParcel = await findOldParcelAt(plan, position);
    if (!oldParcel) return showToast({ message: t('map.pick.noParcel') });
    if (!isLargeEnoughToPick(oldParcel, metresPerPoint)) return zoomIn(position);
    queryForm.getState().fillFromParcel(oldParcel);
    await openParcel({ oldParcelId: oldParcel.id, destination: 'Result', asksFirst: false });
  }

  return (position) => {
    // Until the shapes match the camera, the user cannot see what a tap would pick.
    if (camera.isMoving() || viewQuery.isPlaceholderData) return;
    if (!viewQuery.data?.showsParcels) return zoomIn(position);
    pickParcel(position).catch(() => showToast({ message: t('result.readFailed') }));
  };
}

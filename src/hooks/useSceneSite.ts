import { useState } from 'react';

import type { ParcelResult } from '../domain/parcelResult';
import type { NewParcel, Waterway } from '../domain/plan';
import { listNewParcels, listViewpoints } from '../domain/scene/viewpoints';
import { loadBuildingMass, loadSceneSite } from '../services/sceneRepository';
import { useFormatters } from './useFormatters';
import { usePlanQuery } from './usePlan';

/** Holds the selected new parcel and viewpoint, and reads the site around that viewpoint. */
export function useSceneSite(result: ParcelResult, waterway: Waterway) {
  const formatters = useFormatters();
  const newParcels = listNewParcels(result);
  // Each selection is a new object, so that choosing the same viewpoint again flies back to it.
  const [selection, setSelection] = useState({ parcelIndex: 0, viewpointId: 'parcel' });
  const newParcel = newParcels[selection.parcelIndex] ?? null;
  const viewpoints = listViewpoints(result, newParcel, waterway);
  const viewpoint = viewpoints.find(({ id }) => id === selection.viewpointId) ?? viewpoints[0];

  const massQuery = usePlanQuery(['buildingMass', newParcel?.rowId], async (plan) =>
    newParcel ? loadBuildingMass(plan, newParcel) : null,
  );
  const massResult = massQuery.data ?? null;
  const siteQuery = usePlanQuery(
    ['sceneSite', result.oldParcel.id, newParcel?.rowId, viewpoint.id, formatters.language],
    (plan) =>
      loadSceneSite(plan, { result, newParcel, massResult, viewpoint, waterway, formatters }),
    { enabled: massQuery.isSuccess },
  );
  const failedQuery = [massQuery, siteQuery].find((query) => query.isError);

  return {
    newParcels,
    newParcel,
    /** Undefined while it is being read, and null without a new parcel. */
    massResult: massQuery.data,
    viewpoints,
    viewpoint,
    selection,
    site: siteQuery.data,
    hasReadError: failedQuery !== undefined,
    retryRead: () => void failedQuery?.refetch(),
    selectViewpoint: (viewpointId: string) => setSelection({ ...selection, viewpointId }),
    selectParcel: (parcel: NewParcel) =>
      setSelection({
        parcelIndex: newParcels.findIndex(({ rowId }) => rowId === parcel.rowId),
        viewpointId: 'parcel',
      }),
  };
}

import type { SceneSite } from '../src/domain/scene/site';
import { listNewParcels, listViewpoints } from '../src/domain/scene/viewpoints';
import { getFormatters } from '../src/i18n/formatters';
import type { PlanPackage } from '../src/services/planPackage';
import { findParcelResult } from '../src/services/planRepository';
import { getWaterway } from '../src/services/planShapes';
import { loadBuildingMass, loadSceneSite } from '../src/services/sceneRepository';

/** Makes the 3D screen's reads, from a parcel id to the site, for benchmarks and tests. */
export async function readSceneSite(
  plan: PlanPackage,
  oldParcelId: string,
  viewpointId = 'parcel',
): Promise<SceneSite> {
  const result = await findParcelResult(plan, oldParcelId);
  if (!result) throw new Error(`oldParcelId "${oldParcelId}" is not in the plan`);
  const waterway = await getWaterway(plan);
  const [newParcel = null] = listNewParcels(result);
  const massResult = newParcel && (await loadBuildingMass(plan, newParcel));
  const viewpoint = listViewpoints(result, newParcel, waterway).find(
    ({ id }) => id === viewpointId,
  );
  if (!viewpoint) throw new Error(`viewpointId "${viewpointId}" is not in the plan`);
  const formatters = getFormatters('en');
  return loadSceneSite(plan, { result, newParcel, massResult, viewpoint, waterway, formatters });
}

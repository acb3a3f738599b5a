import { parseOldParcelId } from '../domain/parcelId';
import type { Formatters } from '../i18n/formatters';
import type { PlanPackage } from './planPackage';

export interface ParcelName {
  neighbourhood: string;
  /** "142/7" */
  number: string;
  /** "Baklalı 142/7" */
  fullName: string;
}

/** Names an old parcel from its id alone, so it also works for one that has left the plan. */
export function getParcelName(
  { formatName, formatParcelNumber }: Formatters,
  plan: PlanPackage,
  oldParcelId: string,
): ParcelName {
  const parcelNumber = parseOldParcelId(oldParcelId);
  if (!parcelNumber) throw new Error(`oldParcelId "${oldParcelId}" is malformed`);
  const names = plan.findNeighbourhood(parcelNumber.neighbourhoodId)?.names;
  const neighbourhood = names ? formatName(names) : parcelNumber.neighbourhoodId;
  const number = formatParcelNumber(parcelNumber);
  return { neighbourhood, number, fullName: `${neighbourhood} ${number}` };
}

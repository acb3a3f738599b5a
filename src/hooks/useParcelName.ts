import { parseOldParcelId } from '../domain/parcelId';
import { useFormatters } from './useFormatters';
import { usePlan } from './usePlan';

export interface ParcelName {
  neighbourhood: string;
  /** "142/7" */
  number: string;
  /** "Baklalı 142/7" */
  fullName: string;
}

/** Names an old parcel from its id alone, so it also works for one that has left the plan. */
export function useParcelName(oldParcelId: string): ParcelName {
  const plan = usePlan();
  const { formatName, formatParcelNumber } = useFormatters();
  const parcelNumber = parseOldParcelId(oldParcelId);
  if (!parcelNumber) throw new Error(`oldParcelId "${oldParcelId}" is malformed`);
  const names = plan.findNeighbourhood(parcelNumber.neighbourhoodId)?.names;
  const neighbourhood = names ? formatName(names) : parcelNumber.neighbourhoodId;
  const number = formatParcelNumber(parcelNumber);
  return { neighbourhood, number, fullName: `${neighbourhood} ${number}` };
}

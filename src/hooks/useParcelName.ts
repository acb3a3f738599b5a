import { getParcelName, type ParcelName } from '../services/parcelName';
import { useFormatters } from './useFormatters';
import { usePlan } from './usePlan';

export function useParcelName(oldParcelId: string): ParcelName {
  return getParcelName(useFormatters(), usePlan(), oldParcelId);
}

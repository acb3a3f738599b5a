import { format } from 'date-fns/format';

import type { ParcelResult } from '../domain/parcelResult';

/** "pafta-baklali-142-7" for one parcel, "pafta-baklali-142-7+2-2027-01-10" for three. */
export function createBaseName(results: ParcelResult[], date: Date): string {
  const baseName = `pafta-${results[0]?.oldParcel.id}`;
  if (results.length === 1) return baseName;
  return `${baseName}+${results.length - 1}-${format(date, 'yyyy-MM-dd')}`;
}

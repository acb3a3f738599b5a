import type { ParcelNumber } from './plan';

export const NO_BLOCK = 0;

const OLD_PARCEL_ID_PATTERN = /^([a-z0-9_]{1,100})-(0|[1-9][0-9]{0,8})-([1-9][0-9]{0,8})$/;

/** Returns the id that links, history and follows use. It is the same in every plan version. */
export function createOldParcelId({ neighbourhoodId, block, parcel }: ParcelNumber): string {
  return `${neighbourhoodId}-${block}-${parcel}`;
}

export function parseOldParcelId(id: string): ParcelNumber | null {
  const [, neighbourhoodId, block, parcel] = OLD_PARCEL_ID_PATTERN.exec(id) ?? [];
  return neighbourhoodId ? { neighbourhoodId, block: Number(block), parcel: Number(parcel) } : null;
}

import type { Overlap } from './parcelResult';
import type { BuildingRight, ZoningType } from './plan';

export interface ZoningShare {
  zoningType: ZoningType;
  percent: number;
  /** Null unless every new parcel of this zoning type has the same floor area ratio. */
  far: BuildingRight;
}

/** Adds up `overlaps` by zoning type; largest first. */
export function summarizeOverlaps(overlaps: Overlap[]): ZoningShare[] {
  const sharesByTypeId = new Map<string, ZoningShare>();
  for (const { newParcel, percent } of overlaps) {
    const { zoningType, rights } = newParcel;
    const share = sharesByTypeId.get(zoningType.id) ?? { zoningType, percent: 0, far: rights.far };
    share.percent += percent;
    if (share.far !== rights.far) share.far = null;
    sharesByTypeId.set(zoningType.id, share);
  }
  return [...sharesByTypeId.values()].sort((left, right) => right.percent - left.percent);
}

import type { OldParcel } from '../plan';

/** Old parcels are drawn, and can be picked, up to this scale in metres per point. */
export const MAX_PICK_SCALE = 1.6;

/** Closer than this, zooming in further does not make a tap more certain. */
const MIN_USEFUL_SCALE = 0.2;
const MIN_TARGET_SIZE_POINTS = 20;

/** Whether the parcel is drawn large enough that a tap on it was meant for it. */
export function isLargeEnoughToPick(
  parcel: Pick<OldParcel, 'areaM2'>,
  metresPerPoint: number,
): boolean {
  const sizePoints = Math.sqrt(parcel.areaM2) / metresPerPoint;
  return sizePoints >= MIN_TARGET_SIZE_POINTS || metresPerPoint <= MIN_USEFUL_SCALE;
}

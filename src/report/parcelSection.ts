import { type Bounds, fitBounds } from '../domain/geometry';
import type { AllocatedParcel, ParcelResult } from '../domain/parcelResult';
import type { PlanSectionOptions } from './planSection';

const PARCEL_FILL_RATIO = 0.62;

export interface SectionFocus extends Pick<
  PlanSectionOptions,
  'oldGeometry' | 'emphasizedRowIds' | 'allocatedRowIds'
> {
  /** The area that the drawing is centred on. */
  focusBounds: Bounds;
}

export function focusOnOldParcel({ oldParcel, overlaps, allocation }: ParcelResult): SectionFocus {
  const allocatedRowIds = allocation?.parcels.map((parcel) => parcel.newParcel.rowId) ?? [];
  return {
    focusBounds: oldParcel.bounds,
    oldGeometry: oldParcel.geometry,
    emphasizedRowIds: [...overlaps.map((overlap) => overlap.newParcel.rowId), ...allocatedRowIds],
    allocatedRowIds,
  };
}

export function focusOnAllocatedParcel({ newParcel }: AllocatedParcel): SectionFocus {
  return {
    focusBounds: newParcel.bounds,
    emphasizedRowIds: [newParcel.rowId],
    allocatedRowIds: [newParcel.rowId],
  };
}

/** Returns the bounds to load for a drawing of `width` × `height` points. */
export function getSectionBounds(focus: SectionFocus, width: number, height: number): Bounds {
  return fitBounds(focus.focusBounds, width / height, PARCEL_FILL_RATIO);
}

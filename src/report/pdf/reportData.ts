import type { AreaGeometry } from '../../domain/geometry';
import type { AllocatedParcel, ParcelResult } from '../../domain/parcelResult';
import type { PlanSection } from '../../domain/plan';
import type { ReportAuthor } from '../../domain/reportAuthor';
import type { Formatters } from '../../i18n/formatters';

export const MAIN_DRAWING_SIZE = { width: 534, height: 376 };
export const ALLOCATION_DRAWING_SIZE = { width: 270, height: 176 };

export interface DrawingSize {
  width: number;
  height: number;
}

/** What the report reads for one old parcel. It does not depend on the language. */
export interface ParcelReportData {
  result: ParcelResult;
  link: string;
  qrCodeSvg: string;
  section: PlanSection;
  allocations: { parcel: AllocatedParcel; section: PlanSection }[];
  planAreas: AreaGeometry[];
}

export interface ReportOptions {
  formatters: Formatters;
  author: ReportAuthor;
  date: Date;
}

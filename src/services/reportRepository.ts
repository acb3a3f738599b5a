import type { AreaGeometry } from '../domain/geometry';
import { createParcelLink } from '../domain/parcelLink';
import type { ParcelResult } from '../domain/parcelResult';
import { CARD_DRAWING_SIZE } from '../report/cardDrawing';
import {
  focusOnAllocatedParcel,
  focusOnOldParcel,
  getSectionBounds,
  type SectionFocus,
} from '../report/parcelSection';
import {
  ALLOCATION_DRAWING_SIZE,
  type DrawingSize,
  MAIN_DRAWING_SIZE,
  type ParcelReportData,
} from '../report/pdf/reportData';
import { renderQrCode } from '../report/qrCode';
import type { PlanPackage } from './planPackage';
import { findParcelResult, findParcelResults } from './planRepository';
import { getPlanSection } from './planShapes';

export type CardData = Pick<ParcelReportData, 'result' | 'link' | 'qrCodeSvg' | 'section'>;

function readDrawing(plan: PlanPackage, focus: SectionFocus, { width, height }: DrawingSize) {
  return getPlanSection(plan, getSectionBounds(focus, width, height));
}

async function readSharedData(
  plan: PlanPackage,
  result: ParcelResult,
  linkBaseUrl: string,
  size: DrawingSize,
): Promise<CardData> {
  const link = createParcelLink(linkBaseUrl, result.oldParcel.id);
  const section = await readDrawing(plan, focusOnOldParcel(result), size);
  return { result, link, qrCodeSvg: await renderQrCode(link), section };
}

export async function findCardData(
  plan: PlanPackage,
  oldParcelId: string,
  linkBaseUrl: string,
): Promise<CardData | null> {
  const result = await findParcelResult(plan, oldParcelId);
  return result && readSharedData(plan, result, linkBaseUrl, CARD_DRAWING_SIZE);
}

/** Leaves out the parcels that the plan lacks. */
export async function findReportData(
  plan: PlanPackage,
  oldParcelIds: string[],
  linkBaseUrl: string,
): Promise<ParcelReportData[]> {
  const rows = await plan.database.getAll<{ geometry: string }>('SELECT geometry FROM plan_areas');
  const planAreas = rows.map((row) => JSON.parse(row.geometry) as AreaGeometry);
  const readAllocations = ({ allocation }: ParcelResult) =>
    Promise.all(
      (allocation?.parcels ?? []).map(async (parcel) => ({
        parcel,
        section: await readDrawing(plan, focusOnAllocatedParcel(parcel), ALLOCATION_DRAWING_SIZE),
      })),
    );
  const results = await findParcelResults(plan, oldParcelIds);
  return Promise.all(
    results.map(async (result) => ({
      ...(await readSharedData(plan, result, linkBaseUrl, MAIN_DRAWING_SIZE)),
      allocations: await readAllocations(result),
      planAreas,
    })),
  );
}

import type { AreaGeometry } from '../domain/geometry';
import { createParcelLink } from '../domain/parcelLink';
import type { ParcelResult } from '../domain/parcelResult';
import type { Formatters } from '../i18n/formatters';
import type { OutputDocument } from '../platform/documents';
import { renderCsv } from '../report/csv';
import { createBaseName } from '../report/fileName';
import { renderKml } from '../report/kml';
import type { PlanPackage } from './planPackage';

export interface ExportContext {
  plan: PlanPackage;
  formatters: Formatters;
  linkBaseUrl: string;
}

export function createCsvDocument(context: ExportContext, results: ParcelResult[]): OutputDocument {
  const content = renderCsv(context.formatters, results, context.linkBaseUrl);
  return { baseName: createBaseName(results, new Date()), format: 'csv', content };
}

export async function createKmlDocument(
  { plan, formatters, linkBaseUrl }: ExportContext,
  result: ParcelResult,
): Promise<OutputDocument> {
  const entries = [...(result.allocation?.parcels ?? []), ...result.overlaps];
  const rows = await plan.database.getAll<{ row_id: number; geometry: string }>(
    'SELECT row_id, geometry FROM new_parcels WHERE row_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.map((entry) => entry.newParcel.rowId))],
  );
  const content = renderKml(formatters, {
    result,
    geometries: new Map(rows.map((row) => [row.row_id, JSON.parse(row.geometry) as AreaGeometry])),
    link: createParcelLink(linkBaseUrl, result.oldParcel.id),
  });
  return { baseName: createBaseName([result], new Date()), format: 'kml', content };
}

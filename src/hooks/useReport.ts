import type { UseQueryResult } from '@tanstack/react-query';

import type { Language } from '../domain/language';
import { getFormatters } from '../i18n/formatters';
import type { Documents, OutputDocument } from '../platform/documents';
import { useServices } from '../platform/services';
import { createBaseName } from '../report/fileName';
import { renderReport } from '../report/pdf/reportHtml';
import { REPORT_FONTS, type ReportFonts } from '../report/pdf/styles';
import { findReportData } from '../services/reportRepository';
import { useAppStore } from '../stores/storesContext';
import { fontAssets } from '../theme/fontAssets';
import { usePlanQuery } from './usePlan';

export interface PreparedReport {
  document: OutputDocument;
  pageCount: number;
  /** The number of requested parcels that the plan lacks. */
  omittedCount: number;
}

async function readReportFonts(documents: Documents): Promise<ReportFonts> {
  const entries = await Promise.all(
    REPORT_FONTS.map(async (name) => [name, await documents.readFont(fontAssets[name])]),
  );
  return Object.fromEntries(entries) as ReportFonts;
}

/** `data` is null if the plan contains none of the parcels. */
export function useReport(
  oldParcelIds: string[],
  language: Language,
): UseQueryResult<PreparedReport | null> {
  const { config, documents } = useServices();
  const author = useAppStore('reportAuthor', (state) => state.author);
  return usePlanQuery(['report', oldParcelIds, language, author], async (plan) => {
    const [parcels, fonts] = await Promise.all([
      findReportData(plan, oldParcelIds, config.linkBaseUrl),
      readReportFonts(documents),
    ]);
    if (parcels.length === 0) return null;
    const date = new Date();
    const options = { formatters: getFormatters(language), author, date };
    const { html, pageCount } = renderReport(options, parcels, fonts);
    const results = parcels.map((parcel) => parcel.result);
    return {
      document: { baseName: createBaseName(results, date), format: 'pdf', content: html },
      pageCount,
      omittedCount: oldParcelIds.length - parcels.length,
    };
  });
}

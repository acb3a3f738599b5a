import { useTranslation } from 'react-i18next';

import { createCsvDocument } from '../services/exportDocuments';
import { findParcelResults } from '../services/planRepository';
import { useDocumentActions } from './useDocumentActions';
import { useExportContext } from './useExportContext';
import { useShowToast } from './useShowToast';

/** Returns a function that shares parcels as one CSV file and reports its own failures. */
export function useExportCsv(): (oldParcelIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const context = useExportContext();
  const showToast = useShowToast();
  const { shareDocument } = useDocumentActions();
  return async (oldParcelIds) => {
    const results = await findParcelResults(context.plan, oldParcelIds).catch(() => null);
    if (!results) return showToast({ message: t('result.readFailed') });
    const omittedCount = oldParcelIds.length - results.length;
    if (omittedCount > 0) {
      const total = context.formatters.formatInteger(omittedCount);
      showToast({ message: t('report.omittedParcels', { total }) });
    }
    if (results.length > 0) await shareDocument(async () => createCsvDocument(context, results));
  };
}

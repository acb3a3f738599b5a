import type { ParcelResult } from '../domain/parcelResult';
import type { Formatters } from '../i18n/formatters';
import { getStatusNotice } from '../i18n/resultText';

/** "Baklalı 142/7" */
export function formatOldParcelName(formatters: Formatters, result: ParcelResult): string {
  const { formatName, formatParcelNumber } = formatters;
  return `${formatName(result.neighbourhood.names)} ${formatParcelNumber(result.oldParcel)}`;
}

/** Returns the warnings about the plan's legal status and an unknown allocation that apply. */
export function listWarnings(formatters: Formatters, result: ParcelResult): string[] {
  return [
    getStatusNotice(formatters, result.plan),
    result.isAllocationUnknown ? formatters.t('result.allocationUnknown') : null,
  ].filter((warning) => warning !== null);
}

/** Returns everything that the reader of an exported file must be told. */
export function listNotices(formatters: Formatters, result: ParcelResult): string[] {
  const { t } = formatters;
  return [
    ...(result.plan.isSample ? [t('common.sampleData')] : []),
    ...listWarnings(formatters, result),
    t('common.disclaimer'),
  ];
}

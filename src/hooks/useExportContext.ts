import { useServices } from '../platform/services';
import type { ExportContext } from '../services/exportDocuments';
import { useFormatters } from './useFormatters';
import { usePlan } from './usePlan';

export function useExportContext(): ExportContext {
  const { linkBaseUrl } = useServices().config;
  return { plan: usePlan(), formatters: useFormatters(), linkBaseUrl };
}

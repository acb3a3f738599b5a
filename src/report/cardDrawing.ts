import type { ParcelResult } from '../domain/parcelResult';
import type { PlanSection } from '../domain/plan';
import type { Formatters } from '../i18n/formatters';
import { getFontFamily } from '../theme/typography';
import { focusOnOldParcel } from './parcelSection';
import { renderPlanSection } from './planSection';

export const CARD_DRAWING_SIZE = { width: 360, height: 240 };

export function renderCardDrawing(
  { language, formatEdgeLength }: Formatters,
  result: ParcelResult,
  section: PlanSection,
): string {
  return renderPlanSection(section, {
    ...focusOnOldParcel(result),
    ...CARD_DRAWING_SIZE,
    surface: 'chrome',
    edgeLabels: { fontFamily: getFontFamily(language, 'bold'), formatLength: formatEdgeLength },
  });
}

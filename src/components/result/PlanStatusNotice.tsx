import type { PlanMeta } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';
import { getStatusNotice } from '../../i18n/resultText';
import { Notice } from '../common/Notice';

/** Warns about any legal status but "final". */
export function PlanStatusNotice({ plan }: { plan: PlanMeta }) {
  const message = getStatusNotice(useFormatters(), plan);
  if (message === null) return null;
  const isOverturned = plan.legalStatus === 'stayed' || plan.legalStatus === 'annulled';
  return <Notice tone={isOverturned ? 'danger' : 'warning'} icon="gavel" message={message} />;
}

import { type Follow, hasLeftPlan } from '../domain/follows/follow';
import type { Formatters } from '../i18n/formatters';
import type { AlertNotification } from '../platform/notifications';
import { getParcelName } from './parcelName';
import type { PlanPackage } from './planPackage';

/** The id is stable, so an alert that is repeated after a kill replaces its first copy. */
export function composeAlert(
  formatters: Formatters,
  plan: PlanPackage,
  follow: Follow,
  planVersion: string,
): AlertNotification {
  const { t } = formatters;
  const { oldParcelId } = follow;
  const kind = hasLeftPlan(follow) ? 'removed' : 'changed';
  const parcel = getParcelName(formatters, plan, oldParcelId).fullName;
  return {
    id: `${oldParcelId}@${planVersion}`,
    title: t(`follows.alerts.${kind}Title`),
    body: t(`follows.alerts.${kind}Body`, { parcel, version: planVersion }),
    data: { oldParcelId, planVersion },
  };
}

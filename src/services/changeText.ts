import {
  type EntryPair,
  pairSnapshotEntries,
  type Snapshot,
  type SnapshotEntry,
} from '../domain/follows/snapshot';
import { parseOldParcelId } from '../domain/parcelId';
import type { Formatters } from '../i18n/formatters';
import { describeRights, describeSetbacks, type LabelledValue } from '../i18n/resultText';
import type { PlanPackage } from './planPackage';

export interface ChangedValue {
  label: string;
  before: string;
  after: string;
}

/** The differences of one new parcel. */
export interface ChangeGroup {
  relation: SnapshotEntry['relation']['kind'];
  title: string;
  values: ChangedValue[];
}

interface ChangeContext {
  formatters: Formatters;
  plan: PlanPackage;
  oldParcelId: string;
}

function formatEntryNumber(context: ChangeContext, { number }: SnapshotEntry): string | null {
  if (!number) return null;
  const { formatters, plan, oldParcelId } = context;
  const digits = formatters.formatParcelNumber(number);
  const isElsewhere = number.neighbourhoodId !== parseOldParcelId(oldParcelId)?.neighbourhoodId;
  const neighbourhood = isElsewhere ? plan.findNeighbourhood(number.neighbourhoodId) : null;
  return neighbourhood ? `${formatters.formatName(neighbourhood.names)} ${digits}` : digits;
}

/** The zoning and the extent: all that is listed for a new parcel that was added or dropped. */
function describeKeyFacts(context: ChangeContext, entry: SnapshotEntry): LabelledValue[] {
  const { t, formatName, formatArea, formatPercent } = context.formatters;
  const { relation, zoningTypeId, zoningNameTr } = entry;
  const names = context.plan.findZoningType(zoningTypeId)?.names ?? { tr: zoningNameTr };
  return [
    { label: t('follows.change.zoning'), value: formatName(names) },
    relation.kind === 'allocation'
      ? { label: t('follows.change.allocatedArea'), value: formatArea(relation.areaM2) }
      : { label: t('follows.change.share'), value: formatPercent(relation.percent) },
  ];
}

function describeFacts(context: ChangeContext, entry: SnapshotEntry): LabelledValue[] {
  const { formatters } = context;
  const { t, formatArea, formatDistance } = formatters;
  const { relation, rights } = entry;
  const none = t('follows.change.none');
  const setbacks = describeSetbacks(formatters, rights).join(' · ');
  return [
    { label: t('follows.change.number'), value: formatEntryNumber(context, entry) ?? none },
    ...describeKeyFacts(context, entry),
    ...(relation.kind === 'allocation'
      ? [{ label: t('follows.change.distance'), value: formatDistance(relation.distanceM) }]
      : []),
    ...describeRights(formatters, rights),
    { label: t('follows.change.setbacks'), value: setbacks || t('result.rights.notStated') },
    { label: t('follows.change.area'), value: formatArea(entry.areaM2) },
    { label: t('follows.change.planNote'), value: entry.planNote ?? none },
  ];
}

/** Compares the displayed text, so that no row reads "47% → 47%". */
function describePair(context: ChangeContext, pair: EntryPair): ChangeGroup {
  const { t } = context.formatters;
  const { before, after } = pair;
  const entry = pair.after ?? pair.before;
  const describeEntry = before && after ? describeFacts : describeKeyFacts;
  const [earlierFacts, laterFacts] = [before, after].map(
    (side) => side && describeEntry(context, side),
  );
  const values = describeEntry(context, entry).map(({ label }, index) => ({
    label,
    before: earlierFacts?.[index]?.value ?? t('follows.change.none'),
    after: laterFacts?.[index]?.value ?? t('follows.change.none'),
  }));
  const number = formatEntryNumber(context, entry);
  return {
    relation: entry.relation.kind,
    title: number === null ? t('result.zonedArea') : t('result.newParcel', { number }),
    values: values.filter((value) => value.before !== value.after),
  };
}

/** Lists what differs, allocations first. The list is empty if only boundaries moved. */
export function describeChanges(
  context: ChangeContext,
  before: Snapshot,
  after: Snapshot,
): ChangeGroup[] {
  const groups = pairSnapshotEntries(before, after).map((pair) => describePair(context, pair));
  // Land allocated in place is both an allocation and an overlap; its rights are listed once.
  const isListedAsAllocation = (title: string, value: ChangedValue) =>
    groups
      .filter((group) => group.relation === 'allocation' && group.title === title)
      .some((group) => group.values.some((other) => isSameValue(other, value)));
  return groups
    .map((group) => ({
      ...group,
      values: group.values.filter(
        (value) => group.relation === 'allocation' || !isListedAsAllocation(group.title, value),
      ),
    }))
    .filter((group) => group.values.length > 0);
}

function isSameValue(first: ChangedValue, second: ChangedValue): boolean {
  return (
    first.label === second.label && first.before === second.before && first.after === second.after
  );
}

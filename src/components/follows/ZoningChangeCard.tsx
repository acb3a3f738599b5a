import { useFocusEffect } from '@react-navigation/native';
import { Fragment, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Snapshot } from '../../domain/follows/snapshot';
import type { ParcelResult } from '../../domain/parcelResult';
import { useFollow, useFollowActions } from '../../hooks/useFollows';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlan } from '../../hooks/usePlan';
import { type ChangedValue, describeChanges } from '../../services/changeText';
import { useAppStore } from '../../stores/storesContext';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

function ChangeRow({ label, before, after }: ChangedValue) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('follows.change.row', { label, before, after })}
      style={styles.row}
    >
      <AppText tone="bodyText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.values}>
        <AppText tone="secondaryText" style={styles.value}>
          {before}
        </AppText>
        <Icon name="arrow-right" size={16} tone="secondaryText" />
        <AppText weight="bold" tone="warning" style={styles.value}>
          {after}
        </AppText>
      </View>
    </View>
  );
}

function ChangeDetails(props: { oldParcelId: string; before: Snapshot; after: Snapshot }) {
  const { oldParcelId, before, after } = props;
  const formatters = useFormatters();
  const { t } = formatters;
  const plan = usePlan();
  const { dismissChange } = useFollowActions();
  const markChangeSeen = useAppStore('follows', (state) => state.markChangeSeen);
  const groups = describeChanges({ formatters, plan, oldParcelId }, before, after);

  // The change counts as seen when the user leaves Result, since a background update can mount
  // this card while nobody looks. After a failed write, it stays marked as new.
  useFocusEffect(
    useCallback(
      () => () => void markChangeSeen(oldParcelId).catch(() => undefined),
      [markChangeSeen, oldParcelId],
    ),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="bell-ring-outline" size={22} tone="warning" />
        <View style={styles.titles}>
          <AppText role="heading" variant="cardTitle">
            {t('follows.change.title')}
          </AppText>
          <AppText variant="caption" tone="secondaryText">
            {t('follows.change.since', { version: before.plan.version })}
          </AppText>
        </View>
        <IconButton
          variant="plain"
          icon="close"
          tone="secondaryText"
          label={t('follows.change.dismiss')}
          onPress={() => dismissChange(oldParcelId)}
        />
      </View>
      {groups.length === 0 && (
        <AppText tone="bodyText">{t('follows.change.boundariesOnly')}</AppText>
      )}
      {groups.map(({ relation, title, values }, index) => (
        <Fragment key={index}>
          <Divider />
          <AppText variant="caption" weight="semibold" tone="secondaryText">
            {`${t(relation === 'allocation' ? 'result.allocated' : 'result.oldGround')} · ${title}`}
          </AppText>
          {values.map((value) => (
            <ChangeRow key={value.label} {...value} />
          ))}
        </Fragment>
      ))}
    </Card>
  );
}

/** Shows before and after for a followed parcel that changed. Otherwise it renders nothing. */
export function ZoningChangeCard({ result }: { result: ParcelResult }) {
  const oldParcelId = result.oldParcel.id;
  const follow = useFollow(oldParcelId);
  // The versions differ while an older package is open as a fallback.
  if (!follow?.change || follow.snapshot.plan.version !== result.plan.version) return null;
  return (
    <ChangeDetails
      oldParcelId={oldParcelId}
      before={follow.change.before}
      after={follow.snapshot}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.highlight },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: -spacing.tiny,
    marginEnd: -10,
  },
  titles: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.medium },
  label: { flexGrow: 1 },
  values: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
});

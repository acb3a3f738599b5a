import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { formatMassSummary, formatRelation } from '../../i18n/sceneText';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { ColorChip } from '../common/ColorChip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { type FactsProps, FactsSheet } from './FactsSheet';
import { floatingStyles } from './floatingStyles';

/** The selected new parcel in three lines. It opens the details, and steps to the next parcel. */
export function FactsCard(props: FactsProps) {
  const { result, newParcels, newParcel, massResult, onSelectParcel } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const position = newParcels.findIndex(({ rowId }) => rowId === newParcel.rowId) + 1;
  const nextParcel = newParcels[position % newParcels.length] ?? newParcel;
  const hasWarning = result.isAllocationUnknown || result.plan.legalStatus !== 'final';
  return (
    <View style={[floatingStyles.capsule, styles.card]}>
      <Touchable
        accessibilityHint={t('scene.facts')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.facts}
      >
        <View style={styles.heading}>
          <ColorChip color={newParcel.zoningType.legendColor} size={14} />
          <AppText weight="bold" numberOfLines={1} style={styles.title}>
            {formatters.formatName(newParcel.zoningType.names)}
          </AppText>
          <Icon
            name={hasWarning ? 'alert-outline' : 'information-outline'}
            size={16}
            tone={hasWarning ? 'warning' : 'link'}
          />
        </View>
        <AppText variant="caption" tone="bodyText">
          {massResult === undefined
            ? t('common.loading')
            : formatMassSummary(formatters, massResult)}
        </AppText>
        <AppText variant="caption" tone="secondaryText" numberOfLines={1}>
          {formatRelation(formatters, result, newParcel)}
        </AppText>
      </Touchable>
      {newParcels.length > 1 && (
        <Touchable
          aria-label={t('scene.nextParcel')}
          onPress={() => onSelectParcel(nextParcel)}
          style={floatingStyles.nextButton}
        >
          <Icon name="chevron-right" size={22} />
          <AppText variant="caption" tone="secondaryText">
            {`${formatters.formatInteger(position)}/${formatters.formatInteger(newParcels.length)}`}
          </AppText>
        </Touchable>
      )}
      {isSheetOpen && <FactsSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

/** Stands in for the facts when only canal, road or unplanned land lies on the old ground. */
export function NoParcelCard({ result }: { result: ParcelResult }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const shares = result.remainders.map(
    ({ kind, percent }) => `${t(`result.remainders.${kind}`)} ${formatters.formatPercent(percent)}`,
  );
  return (
    <View style={[floatingStyles.capsule, styles.card]}>
      <View style={styles.facts}>
        <AppText weight="bold">{shares.join(' · ')}</AppText>
        <AppText variant="caption" tone="bodyText">
          {formatMassSummary(formatters, null)}
        </AppText>
        {result.isAllocationUnknown && (
          <AppText variant="caption" tone="warning">
            {t('result.allocationUnknown')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radii.sheet },
  facts: { flex: 1, paddingVertical: spacing.small, paddingHorizontal: spacing.page },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});

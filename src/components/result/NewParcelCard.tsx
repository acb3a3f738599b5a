import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BuildingRights, NewParcel } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { describeRights, describeSetbacks, formatNewParcelName } from '../../i18n/resultText';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ColorChip } from '../common/ColorChip';
import { Divider } from '../common/Divider';

function RightsRow({ rights }: { rights: BuildingRights }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { far, coverage, maxHeightM, storeyCount } = rights;
  if ([far, coverage, maxHeightM, storeyCount].every((right) => right === null)) {
    return <AppText tone="secondaryText">{t('result.rights.noneStated')}</AppText>;
  }
  return (
    <View style={styles.rights}>
      {describeRights(formatters, rights).map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} style={styles.right}>
          <AppText variant="caption" tone="secondaryText">
            {label}
          </AppText>
          <AppText weight="bold">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

interface NewParcelCardProps {
  newParcel: NewParcel;
  oldNeighbourhoodId: string;
  /** The owner's fraction, or the share of the old ground. */
  share: string;
  shareDetail?: string;
  warning?: string | null;
}

export function NewParcelCard(props: NewParcelCardProps) {
  const { newParcel, oldNeighbourhoodId, share, shareDetail, warning } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { zoningType, rights, planNote } = newParcel;
  const name = formatNewParcelName(formatters, newParcel, oldNeighbourhoodId);
  const notes = describeSetbacks(formatters, rights);
  if (planNote !== null) notes.push(t('result.planNote', { note: planNote }));
  // A narrow card gives the whole first line to the zoning name, which may be one long word.
  const isNarrow = useIsNarrowWindow();
  const shareText = <AppText variant="cardTitle">{share}</AppText>;
  const shareDetailText = shareDetail !== undefined && (
    <AppText variant="caption" tone="secondaryText">
      {shareDetail}
    </AppText>
  );
  return (
    <Card>
      <View style={styles.heading}>
        <ColorChip color={zoningType.legendColor} />
        <AppText variant="cardTitle" style={styles.title}>
          {formatters.formatName(zoningType.names)}
        </AppText>
        {!isNarrow && shareText}
      </View>
      <View style={styles.details}>
        <AppText variant="caption" tone="secondaryText" style={styles.title}>
          {`${name} · ${formatters.formatArea(newParcel.areaM2)}`}
        </AppText>
        {!isNarrow && shareDetailText}
      </View>
      {isNarrow && (
        <View style={styles.details}>
          {shareText}
          {shareDetailText}
        </View>
      )}
      {warning && (
        <AppText weight="semibold" tone="warning" style={styles.details}>
          {warning}
        </AppText>
      )}
      <Divider />
      <RightsRow rights={rights} />
      {notes.length > 0 && (
        <AppText variant="caption" tone="secondaryText">
          {notes.join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  details: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.small,
    marginTop: -6,
    marginStart: 26,
  },
  rights: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  right: { flexGrow: 1, gap: 2 },
});

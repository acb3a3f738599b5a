import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AllocatedParcel, Allocation } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import {
  formatNewParcelName,
  formatOwnership,
  formatRatioRight,
  formatRelocation,
} from '../../i18n/resultText';
import { spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { ColorChip } from '../common/ColorChip';
import { CardText } from './CardText';

const MAX_PARCEL_COUNT = 2;

interface AllocatedRowProps {
  parcel: AllocatedParcel;
  oldNeighbourhoodId: string;
}

function AllocatedRow({ parcel, oldNeighbourhoodId }: AllocatedRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { newParcel, ownershipRatio } = parcel;
  const { zoningType, rights } = newParcel;
  const relocation = formatRelocation(formatters, parcel);
  const details = [
    formatNewParcelName(formatters, newParcel, oldNeighbourhoodId),
    formatOwnership(formatters, ownershipRatio),
    rights.far !== null &&
      t('report.card.far', { value: formatRatioRight(formatters, rights.far) }),
  ];
  return (
    <View style={styles.row}>
      <ColorChip color={zoningType.legendColor} />
      <View style={styles.texts}>
        <CardText weight="semibold">{formatters.formatName(zoningType.names)}</CardText>
        <CardText variant="caption" tone="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </CardText>
        {relocation !== null && (
          <CardText variant="caption" weight="semibold" tone="warning">
            {relocation}
          </CardText>
        )}
      </View>
    </View>
  );
}

interface CardAllocationProps {
  allocation: Allocation;
  oldNeighbourhoodId: string;
}

export function CardAllocation({ allocation, oldNeighbourhoodId }: CardAllocationProps) {
  const { t } = useTranslation();
  const { formatArea, formatInteger, formatPercent } = useFormatters();
  const { parcels, totalAreaM2, deductionRatio } = allocation;
  const hiddenCount = parcels.length - MAX_PARCEL_COUNT;
  return (
    <Card isEmphasized style={styles.card}>
      <View style={styles.summary}>
        <CardText variant="cardTitle">
          {t('report.card.allocated', { area: formatArea(totalAreaM2) })}
        </CardText>
        {deductionRatio > 0 && (
          <CardText variant="caption" tone="secondaryText">
            {t('result.deduction', { percent: formatPercent(deductionRatio * 100) })}
          </CardText>
        )}
      </View>
      {parcels.slice(0, MAX_PARCEL_COUNT).map((parcel) => (
        <AllocatedRow
          key={parcel.newParcel.rowId}
          parcel={parcel}
          oldNeighbourhoodId={oldNeighbourhoodId}
        />
      ))}
      {hiddenCount > 0 && (
        <CardText variant="caption" tone="secondaryText">
          {t('report.card.moreParcels', { total: formatInteger(hiddenCount) })}
        </CardText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.small, paddingHorizontal: spacing.medium, gap: spacing.tiny },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Allocation } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { describeAllocation, formatOwnership, formatRelocation } from '../../i18n/resultText';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NewParcelCard } from './NewParcelCard';

interface AllocationSectionProps {
  allocation: Allocation;
  oldNeighbourhoodId: string;
}

export function AllocationSection({ allocation, oldNeighbourhoodId }: AllocationSectionProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasSeveralParcels = allocation.parcels.length > 1;
  return (
    <>
      <Card isEmphasized style={styles.summary}>
        <View>
          <AppText role="heading" variant="label" tone="link">
            {t('result.allocated')}
          </AppText>
          <AppText variant="keyFigure">{formatters.formatArea(allocation.totalAreaM2)}</AppText>
        </View>
        <View>
          {describeAllocation(formatters, allocation).map((line) => (
            <AppText key={line} variant="caption" tone="bodyText">
              {line}
            </AppText>
          ))}
        </View>
      </Card>
      {allocation.parcels.map((parcel) => (
        <NewParcelCard
          key={parcel.newParcel.rowId}
          newParcel={parcel.newParcel}
          oldNeighbourhoodId={oldNeighbourhoodId}
          share={formatOwnership(formatters, parcel.ownershipRatio)}
          shareDetail={
            hasSeveralParcels ? formatters.formatArea(parcel.allocatedAreaM2) : undefined
          }
          warning={formatRelocation(formatters, parcel)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    rowGap: spacing.tiny,
  },
});

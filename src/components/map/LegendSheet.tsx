import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import type { ZoningType } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlan } from '../../hooks/usePlan';
import { colors } from '../../theme/colors';
import { mapColors } from '../../theme/mapColors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { ColorChip } from '../common/ColorChip';
import { Divider } from '../common/Divider';
import { Sheet } from '../common/Sheet';

const SYMBOL_SIZE = 22;

interface LegendRowProps {
  label: string;
  color: string;
  symbol?: 'fill' | 'outline' | 'line';
}

function LegendRow({ label, color, symbol = 'fill' }: LegendRowProps) {
  return (
    <View style={styles.row}>
      {symbol === 'fill' ? (
        <ColorChip color={color} size={SYMBOL_SIZE} />
      ) : (
        <View style={[styles[symbol], { borderColor: color }]} />
      )}
      <AppText tone="bodyText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Lists the parcel's own symbols and zoning types first, then the rest of the plan's. */
export function LegendSheet({ result, onClose }: { result: ParcelResult; onClose(): void }) {
  const { t, formatName, language } = useFormatters();
  const { zoningTypes } = usePlan();
  const ownIds = new Set(
    [...(result.allocation?.parcels ?? []), ...result.overlaps].map(
      ({ newParcel }) => newParcel.zoningType.id,
    ),
  );
  const renderZoningRows = (types: ZoningType[]) =>
    types
      .map(({ id, names, legendColor }) => ({ id, label: formatName(names), color: legendColor }))
      .sort((first, second) => first.label.localeCompare(second.label, language))
      .map(({ id, ...row }) => <LegendRow key={id} {...row} />);

  return (
    <Sheet title={t('map.legend.title')} onClose={onClose} isTall>
      <AppText variant="caption" tone="secondaryText">
        {t('map.legend.hint')}
      </AppText>
      <AppText role="heading" variant="label">
        {t('map.legend.thisParcel')}
      </AppText>
      <LegendRow symbol="outline" color={colors.oldParcelOutline} label={t('result.oldParcel')} />
      {result.allocation && (
        <LegendRow
          symbol="outline"
          color={colors.allocatedOutline}
          label={t('map.legend.allocatedParcel')}
        />
      )}
      {renderZoningRows(zoningTypes.filter(({ id }) => ownIds.has(id)))}
      <Divider />
      <AppText role="heading" variant="label">
        {t('map.legend.restOfPlan')}
      </AppText>
      {renderZoningRows(zoningTypes.filter(({ id }) => !ownIds.has(id)))}
      <Divider />
      <LegendRow color={colors.water} label={t('result.remainders.canal')} />
      <LegendRow symbol="line" color={colors.bridge} label={t('map.legend.bridge')} />
      <LegendRow symbol="line" color={mapColors.road} label={t('result.remainders.road')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  label: { flexShrink: 1 },
  outline: { width: SYMBOL_SIZE, height: SYMBOL_SIZE, borderWidth: 3, borderRadius: radii.tag },
  line: { width: SYMBOL_SIZE, borderWidth: 2.5, borderRadius: radii.tag },
});

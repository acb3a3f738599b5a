import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { type ComparisonCell, createComparisonRows } from '../../i18n/comparisonRows';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { ColorChip } from '../common/ColorChip';
import { Divider } from '../common/Divider';

function Cell({ cell, parcelName }: { cell: ComparisonCell; parcelName: string }) {
  const label = [parcelName, cell.text, cell.detail].filter(Boolean).join(', ');
  return (
    <View accessible aria-label={label} style={styles.cell}>
      {cell.legendColor !== undefined && <ColorChip color={cell.legendColor} />}
      <AppText
        variant={cell.legendColor === undefined ? 'body' : 'caption'}
        weight="bold"
        tone={cell.isBest ? 'success' : 'text'}
        android_hyphenationFrequency="normal"
      >
        {cell.isBest ? `${cell.text} ✓` : cell.text}
      </AppText>
      {cell.detail && (
        <AppText variant="caption" tone="secondaryText">
          {cell.detail}
        </AppText>
      )}
    </View>
  );
}

export function ComparisonTable({ results }: { results: ParcelResult[] }) {
  const formatters = useFormatters();
  const parcelNames = results.map(
    ({ neighbourhood, oldParcel }) =>
      `${formatters.formatName(neighbourhood.names)} ${formatters.formatParcelNumber(oldParcel)}`,
  );
  return createComparisonRows(formatters, results).map(({ label, cells }) => (
    <Fragment key={label}>
      <View style={styles.row}>
        <AppText role="heading" variant="label">
          {label}
        </AppText>
        <View style={styles.cells}>
          {cells.map((cell, index) => (
            <Cell key={index} cell={cell} parcelName={parcelNames[index] ?? ''} />
          ))}
        </View>
      </View>
      <Divider />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  cells: { flexDirection: 'row', gap: spacing.small },
  cell: { flex: 1, gap: 2 },
});

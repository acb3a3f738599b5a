import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { type ComparisonCell, createComparisonRows } from '../../i18n/comparisonRows';
import { formatOldParcelName } from '../../report/exportText';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { ColorChip } from '../common/ColorChip';
import { Divider } from '../common/Divider';

interface CellProps {
  cell: ComparisonCell;
  parcelName: string;
}

/** The mean width of a bold caption letter, in points. */
const CHARACTER_WIDTH = 7;

/** True if a zoning name has a word that would break in a column of `columnWidth` points. */
function hasOverlongZoningName(cells: ComparisonCell[], columnWidth: number): boolean {
  return cells
    .filter((cell) => cell.legendColor !== undefined)
    .flatMap((cell) => cell.text.split(/[ -]/))
    .some((word) => word.length * CHARACTER_WIDTH > columnWidth);
}

/** A cell on a line of its own, which names its parcel since it has no column. */
function StackedCell({ cell, parcelName }: CellProps) {
  return (
    <View accessible style={styles.stackedCell}>
      {cell.legendColor !== undefined && <ColorChip color={cell.legendColor} />}
      <View style={styles.cell}>
        <AppText weight="bold">{cell.text}</AppText>
        <AppText variant="caption" tone="secondaryText">
          {[parcelName, cell.detail].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

function ColumnCell({ cell, parcelName }: CellProps) {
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
  const parcelNames = results.map((result) => formatOldParcelName(formatters, result));
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = ((width - 2 * spacing.page) / results.length - spacing.small) / fontScale;
  return createComparisonRows(formatters, results).map(({ label, cells }) => {
    const isStacked = hasOverlongZoningName(cells, columnWidth);
    const Cell = isStacked ? StackedCell : ColumnCell;
    return (
      <Fragment key={label}>
        <View style={styles.row}>
          <AppText role="heading" variant="label">
            {label}
          </AppText>
          <View style={isStacked ? styles.row : styles.cells}>
            {cells.map((cell, index) => (
              <Cell key={index} cell={cell} parcelName={parcelNames[index] ?? ''} />
            ))}
          </View>
        </View>
        <Divider />
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  cells: { flexDirection: 'row', gap: spacing.small },
  stackedCell: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  cell: { flex: 1, gap: 2 },
});

import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { remainderColors } from '../../theme/colors';

/** The shares of the old ground as one bar in legend colours. */
export function ShareBar({ result }: { result: ParcelResult }) {
  const segments = [
    ...result.overlaps.map(({ newParcel, ratio }) => ({
      backgroundColor: newParcel.zoningType.legendColor,
      flex: ratio,
    })),
    ...result.remainders.map(({ kind, ratio }) => ({
      backgroundColor: remainderColors[kind],
      flex: ratio,
    })),
  ];
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map((segmentStyle, index) => (
        <View key={index} style={segmentStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: 5, overflow: 'hidden' },
});

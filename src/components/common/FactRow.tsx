import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

interface FactRowProps {
  label: string;
  value: string;
  /** Stands before the value, such as a colour chip. */
  marker?: ReactNode;
}

/** A label and its value. A long value moves to a line of its own. */
export function FactRow({ label, value, marker }: FactRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText tone="secondaryText">{label}</AppText>
      <View style={styles.value}>
        {marker}
        <AppText weight="semibold" style={styles.valueText}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  valueText: { flexShrink: 1 },
});

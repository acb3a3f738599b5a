import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useServices } from '../../platform/services';
import { colors, surfaces } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { ColorChip } from '../common/ColorChip';
import { Divider } from '../common/Divider';

const { text, secondaryText } = surfaces.chrome;

/** The same for every parcel: nothing here comes from the plan. */
const PLACEHOLDER_ROWS = [
  { chipColor: colors.rule, titleWidth: '58%' },
  { chipColor: colors.accent, titleWidth: '44%' },
  { chipColor: secondaryText, titleWidth: '52%' },
  { chipColor: colors.rule, titleWidth: '36%' },
] as const;

function TextBar({ width, isStrong }: { width: DimensionValue; isStrong?: boolean }) {
  return <View style={[styles.bar, isStrong && styles.strongBar, { width }]} />;
}

function PlaceholderCard({ chipColor, titleWidth }: (typeof PLACEHOLDER_ROWS)[number]) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ColorChip color={chipColor} />
        <View style={styles.column}>
          <TextBar width={titleWidth} isStrong />
          <TextBar width="40%" />
        </View>
        <TextBar width={40} isStrong />
      </View>
      <Divider />
      <View style={styles.row}>
        {[0, 1, 2].map((columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            <TextBar width="75%" />
            <TextBar width="40%" isStrong />
          </View>
        ))}
      </View>
    </Card>
  );
}

/** Blurred placeholder rows that fill the available space. */
export function BlurredParcelList() {
  const { t } = useTranslation();
  const { BlurView } = useServices();
  // The native blur can crash on Android if it stays mounted behind another screen.
  const isFocused = useIsFocused();
  return (
    <View accessible role="img" aria-label={t('wallet.preview.hiddenList')} style={styles.area}>
      <View style={styles.list}>
        {PLACEHOLDER_ROWS.map((row) => (
          <PlaceholderCard key={row.titleWidth} {...row} />
        ))}
      </View>
      {isFocused && <BlurView />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin continues the list behind the rounded corners of the panel below.
  area: { flexGrow: 1, minHeight: 96, marginBottom: -radii.sheet, overflow: 'hidden' },
  list: { position: 'absolute', start: 0, end: 0, padding: spacing.page, gap: spacing.medium },
  card: { gap: spacing.medium, paddingVertical: spacing.page },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  column: { flex: 1, gap: 10 },
  bar: { height: 7, borderRadius: radii.tag, opacity: 0.6, backgroundColor: secondaryText },
  strongBar: { height: 12, backgroundColor: text },
});

import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePlan } from '../../hooks/usePlan';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says that the plan is a sample. Renders nothing for an official plan. */
export function SampleDataTag({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (!usePlan().meta.isSample) return null;
  return (
    <View style={[styles.tag, style]}>
      <Icon name="flask-outline" size={14} color={colors.onHighlight} />
      <AppText variant="caption" weight="semibold" color={colors.onHighlight} style={styles.label}>
        {t('common.sampleData')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.highlight,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText, type TextTone } from './AppText';

interface BadgeProps {
  label: string;
  /** "highlight" is filled amber; the other tones are tinted. */
  tone?: TextTone | 'highlight';
}

export function Badge({ label, tone = 'link' }: BadgeProps) {
  const surfaceColors = useSurfaceColors();
  const isHighlight = tone === 'highlight';
  const backgroundColor = isHighlight ? colors.highlight : surfaceColors.tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="label" color={isHighlight ? colors.onHighlight : surfaceColors[tone]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.small, paddingVertical: 3, borderRadius: radii.tag },
});

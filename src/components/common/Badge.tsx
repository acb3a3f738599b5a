import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText, type TextTone } from './AppText';

interface BadgeProps {
  label: string;
  /** "highlight" is filled amber; the other tones are tinted. */
  tone?: TextTone | 'highlight';
  /** Fits a line of a pinned header: less padding, and no font scaling. */
  isCompact?: boolean;
}

export function Badge({ label, tone = 'link', isCompact }: BadgeProps) {
  const surfaceColors = useSurfaceColors();
  const isHighlight = tone === 'highlight';
  const backgroundColor = isHighlight ? colors.highlight : surfaceColors.tint;
  return (
    <View style={[styles.badge, isCompact && styles.compactBadge, { backgroundColor }]}>
      <AppText
        variant="label"
        allowFontScaling={!isCompact}
        color={isHighlight ? colors.onHighlight : surfaceColors[tone]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.small, paddingVertical: 3, borderRadius: radii.tag },
  compactBadge: { paddingHorizontal: 6, paddingVertical: 1 },
});

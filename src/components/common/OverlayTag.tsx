import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface OverlayTagProps {
  icon: IconName;
  text: string;
  color: string;
  backgroundColor: string;
  style?: StyleProp<ViewStyle>;
}

/** A short note over a map or a drawing. It lets touches through. */
export function OverlayTag({ icon, text, color, backgroundColor, style }: OverlayTagProps) {
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      <Icon name={icon} size={14} color={color} />
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.15}
        style={styles.text}
      >
        {text}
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
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});

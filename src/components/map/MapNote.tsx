import { StyleSheet, View } from 'react-native';

import { mapColors } from '../../theme/mapColors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

/** A short message that floats over a map and lets touches through. */
export function MapNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View aria-live="polite" style={styles.note}>
      <Icon name={icon} size={14} tone="bodyText" />
      <AppText variant="caption" weight="semibold" tone="bodyText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: mapColors.labelBackground,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface ResultActionProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
}

/** One button of Result's action strip. */
export function ResultAction({ icon, label, ...touchableProps }: ResultActionProps) {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.action}>
      <Icon name={icon} size={24} tone="link" />
      <AppText variant="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.tiny },
});

import { StyleSheet } from 'react-native';

import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import type { TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** "boxed" is for headers and sheets. */
  variant?: 'boxed' | 'plain';
  tone?: TextTone;
}

export function IconButton({ icon, label, onPress, variant = 'boxed', tone }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, variant === 'boxed' && styles.boxed]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  boxed: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControl,
  },
});

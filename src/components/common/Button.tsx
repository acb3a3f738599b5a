import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, type SurfaceColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'text' | 'accent' | 'danger';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

function getButtonColors(variant: ButtonVariant, surfaceColors: SurfaceColors) {
  const { transparent } = colors;
  return {
    filled: { fill: colors.primary, border: colors.primary, content: colors.onPrimary },
    accent: { fill: colors.accent, border: colors.accent, content: colors.onAccent },
    danger: { fill: colors.danger, border: colors.danger, content: colors.onPrimary },
    outlined: { fill: transparent, border: colors.rule, content: surfaceColors.bodyText },
    text: { fill: transparent, border: transparent, content: surfaceColors.link },
  }[variant];
}

export function Button({
  label,
  variant = 'filled',
  icon,
  trailingIcon,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const { fill, border, content } = getButtonColors(variant, useSurfaceColors());
  const isText = variant === 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
      style={[
        styles.button,
        !isText && styles.boxed,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size={18} color={content} />}
      {icon && !isBusy && <Icon name={icon} size={isText ? 18 : 20} color={content} />}
      <AppText
        variant={isText ? 'body' : 'button'}
        weight="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  boxed: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  trailingIcon?: IconName;
}

/** One choice or filter. Its role is "radio" unless `role` is given. */
export function Chip({ label, isSelected, trailingIcon, role = 'radio', ...props }: ChipProps) {
  const { surface, fieldBorder, text } = useSurfaceColors();
  const contentColor = isSelected ? colors.onPrimary : text;
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: surface, borderColor: fieldBorder };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...props}
      style={[styles.chip, chipColors, props.style]}
    >
      <AppText weight="semibold" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../../domain/language';
import { radii, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  fontLanguage?: Language;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a sheet. */
export function OptionRow(props: OptionRowProps) {
  const { label, detail, leading, fontLanguage, isSelected, onPress } = props;
  const { tint } = useSurfaceColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: tint }]}
    >
      {leading}
      <View style={styles.label}>
        <AppText variant={isSelected ? 'button' : 'field'} fontLanguage={fontLanguage}>
          {label}
        </AppText>
      </View>
      {detail !== undefined && <AppText tone="secondaryText">{detail}</AppText>}
      {isSelected && <Icon name="check" tone="link" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
  },
  label: { flex: 1, alignItems: 'flex-start' },
});

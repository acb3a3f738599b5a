import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';

import { isRightToLeft } from '../../domain/language';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../stores/storesContext';
import { colors } from '../../theme/colors';
import { radii, sizes } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { getFontFamily, textVariants } from '../../theme/typography';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above a control, and its error below. */
export function Field({ label, error, hint, style, children }: FieldProps) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" tone="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** Returns the style of a field's box. */
export function useFieldBoxStyle(isFocused: boolean, hasError: boolean): ViewStyle {
  const { field, fieldBorder, danger } = useSurfaceColors();
  const restingBorder = isFocused ? colors.rule : fieldBorder;
  return { ...styles.box, backgroundColor: field, borderColor: hasError ? danger : restingBorder };
}

/** Returns the style of a text input's text. */
export function useInputTextStyle(): TextStyle {
  const language = useAppStore('settings', (state) => state.language);
  return {
    color: useSurfaceColors().text,
    fontFamily: getFontFamily(language, 'regular'),
    fontSize: textVariants.field.fontSize,
    // Unlike Text, TextInput does not mirror its alignment.
    textAlign: isRightToLeft(language) ? 'right' : 'left',
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});

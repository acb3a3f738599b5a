import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH, readCode } from '../../domain/signInInput';
import { useServices } from '../../platform/services';
import { colors, surfaces } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';

interface CodeBoxesProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste, autofill and screen readers see one field. */
export function CodeBoxes({ code, hasError, onChange }: CodeBoxesProps) {
  const { t } = useTranslation();
  const { isRightToLeft } = useServices().layoutDirection;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.row, isRightToLeft && styles.reversedRow]}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index < code.length && styles.filledBox,
            isFocused && index === code.length && styles.activeBox,
            hasError && styles.rejectedBox,
          ]}
        >
          <AppText variant="keyFigure" weight="bold" maxFontSizeMultiplier={1.3}>
            {code[index]}
          </AppText>
        </View>
      ))}
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={(text) => onChange(readCode(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.small },
  // A code reads from left to right in every language.
  reversedRow: { flexDirection: 'row-reverse' },
  box: {
    width: 48,
    height: 56,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: surfaces.document.fieldBorder,
    backgroundColor: surfaces.document.field,
  },
  filledBox: { borderColor: colors.rule, backgroundColor: surfaces.document.tint },
  activeBox: { borderColor: colors.rule, borderWidth: 2 },
  rejectedBox: { borderColor: surfaces.document.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});

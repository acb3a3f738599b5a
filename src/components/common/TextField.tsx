import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { DISABLED_OPACITY } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { Field, type FieldProps, useFieldBoxStyle, useInputTextStyle } from './Field';

interface TextFieldProps extends Omit<TextInputProps, 'style'>, Omit<FieldProps, 'children'> {
  ref?: Ref<TextInput>;
  /** Keeps a phone number or an address in order in right-to-left languages. */
  isLeftToRight?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  style,
  isLeftToRight,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { secondaryText } = useSurfaceColors();
  const boxStyle = useFieldBoxStyle(isFocused, error !== undefined) as TextStyle;
  const textStyle = useInputTextStyle();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          boxStyle,
          textStyle,
          isLeftToRight && { writingDirection: 'ltr' },
          inputProps.readOnly && { opacity: DISABLED_OPACITY },
        ]}
      />
    </Field>
  );
}

import { Text, type TextProps } from 'react-native';

import { isRightToLeft, type Language } from '../../domain/language';
import { useAppStore } from '../../stores/storesContext';
import type { SurfaceColors } from '../../theme/colors';
import { useSurfaceColors } from '../../theme/surfaceContext';
import {
  ARABIC_SCRIPT_LINE_HEIGHT_FACTOR,
  type FontWeight,
  getFontFamily,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '../../theme/typography';

export type TextTone = keyof Pick<
  SurfaceColors,
  'text' | 'bodyText' | 'secondaryText' | 'link' | 'danger' | 'success' | 'warning'
>;

interface AppTextProps extends TextProps {
  /** The "label" variant capitalizes a string child by the rules of the current language. */
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone` with a colour from the theme. */
  color?: string;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Selects the font for text that is not in the current language. */
  fontLanguage?: Language;
}

export function AppText({
  variant = 'body',
  tone = variant === 'label' ? 'secondaryText' : 'text',
  color,
  weight,
  isCentered,
  fontLanguage,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const language = useAppStore('settings', (state) => state.language);
  const surfaceColors = useSurfaceColors();
  const { fontSize, lineHeight, weight: variantWeight } = textVariants[variant];
  const isArabicScript = isRightToLeft(fontLanguage ?? language);
  const isLabel = variant === 'label';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        {
          color: color ?? surfaceColors[tone],
          fontFamily: getFontFamily(fontLanguage ?? language, weight ?? variantWeight),
          fontSize,
          lineHeight: Math.round(
            lineHeight * (isArabicScript ? ARABIC_SCRIPT_LINE_HEIGHT_FACTOR : 1),
          ),
          // Spacing would break the joins between Arabic letters.
          letterSpacing: isLabel && !isArabicScript ? 0.6 : undefined,
          textAlign: isCentered ? 'center' : undefined,
          writingDirection: isRightToLeft(language) ? 'rtl' : 'ltr',
        },
        style,
      ]}
    >
      {isLabel && typeof children === 'string' ? children.toLocaleUpperCase(language) : children}
    </Text>
  );
}

import { isRightToLeft, type Language } from '../domain/language';

export type FontWeight = 'regular' | 'semibold' | 'bold' | 'extrabold';

const INTER = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

const VAZIRMATN = {
  regular: 'Vazirmatn_400Regular',
  semibold: 'Vazirmatn_600SemiBold',
  bold: 'Vazirmatn_700Bold',
  extrabold: 'Vazirmatn_800ExtraBold',
} as const;

export type FontFamily = (typeof INTER | typeof VAZIRMATN)[FontWeight];

export function getFontFamily(language: Language, weight: FontWeight): FontFamily {
  return (isRightToLeft(language) ? VAZIRMATN : INTER)[weight];
}

export const textVariants = {
  headline: { fontSize: 34, lineHeight: 41, weight: 'extrabold' },
  keyFigure: { fontSize: 26, lineHeight: 32, weight: 'extrabold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  cardTitle: { fontSize: 16, lineHeight: 21, weight: 'bold' },
  button: { fontSize: 16, lineHeight: 21, weight: 'semibold' },
  field: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
  label: { fontSize: 11, lineHeight: 15, weight: 'extrabold' },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Arabic script needs taller lines than Latin, or its marks are clipped. */
export const ARABIC_SCRIPT_LINE_HEIGHT_FACTOR = 1.15;

export const MAX_FONT_SCALE = 1.6;

import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Language } from '../domain/language';
import { colors, surfaces } from './colors';
import { getFontFamily } from './typography';

export function createPaperTheme(language: Language): MD3Theme {
  const { chrome } = surfaces;
  return {
    ...DefaultTheme,
    dark: true,
    fonts: configureFonts({ config: { fontFamily: getFontFamily(language, 'regular') } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.rule,
      onPrimary: colors.onPrimary,
      background: chrome.background,
      surface: chrome.surface,
      surfaceVariant: chrome.divider,
      onSurface: chrome.text,
      outline: chrome.fieldBorder,
      outlineVariant: chrome.divider,
      error: chrome.danger,
      inverseSurface: colors.glass,
      inverseOnSurface: chrome.text,
      inversePrimary: colors.accent,
    },
  };
}

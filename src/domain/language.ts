export const LANGUAGES = ['tr', 'en', 'ar', 'de', 'es', 'fa', 'fr', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Names by language. A plan package always has the Turkish name. */
export type LocalizedNames = { tr: string } & Partial<Record<Language, string>>;

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar' || language === 'fa';
}

/** Returns the first supported language among the device's preferences, else English. */
export function selectLanguage(preferredCodes: (string | null)[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}

export function getLocalizedName(names: LocalizedNames, language: Language): string {
  return names[language] ?? names.tr;
}

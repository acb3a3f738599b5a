import type { Language } from '../domain/language';

/** Each language's name for itself, so that users find theirs whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
  ar: 'العربية',
  de: 'Deutsch',
  es: 'Español',
  fa: 'فارسی',
  fr: 'Français',
  ru: 'Русский',
};

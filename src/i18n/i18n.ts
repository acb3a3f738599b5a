// Hermes has no Intl.PluralRules, which Russian and Arabic plurals need.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { type Language, LANGUAGES } from '../domain/language';
import { catalogs, type Messages } from './catalogs';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

function collectMessages(language: Language) {
  const entries = Object.entries(catalogs).map(([feature, catalog]) => [
    feature,
    catalog[language],
  ]);
  return { translation: Object.fromEntries(entries) as Messages };
}

export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, collectMessages(language)])),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders text as text, and the HTML builders escape the finished message.
  interpolation: { escapeValue: false },
});

import { type Formatters, getFormatters } from '../i18n/formatters';
import { useAppStore } from '../stores/storesContext';

/** Returns the number, date and name formatters of the current language. */
export function useFormatters(): Formatters {
  return getFormatters(useAppStore('settings', (state) => state.language));
}

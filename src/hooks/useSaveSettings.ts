import { useTranslation } from 'react-i18next';

import type { Settings } from '../stores/settingsStore';
import { useAppStore } from '../stores/storesContext';
import { useShowToast } from './useShowToast';

/** Returns a function that saves settings, and reports a failed write in a toast. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { t } = useTranslation();
  const update = useAppStore('settings', (state) => state.update);
  const showToast = useShowToast();
  return (changes) => update(changes).catch(() => showToast({ message: t('common.saveFailed') }));
}

import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useShowToast } from './useShowToast';

/** Returns a function that opens a URL outside the app, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (url) => {
    openURL(url).catch(() => showToast({ message: t('common.openFailed') }));
  };
}

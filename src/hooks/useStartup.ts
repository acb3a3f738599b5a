import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadAppStores } from '../stores/appStores';
import { useStores } from '../stores/storesContext';
import { fontAssets } from '../theme/fontAssets';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads the fonts and the stored state behind the splash screen. */
export function useStartup(): { status: StartupStatus; retry: () => void } {
  const stores = useStores();
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') {
      hideSplashScreen();
      return;
    }
    Promise.all([loadAsync(fontAssets), loadAppStores(stores)]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status, stores]);

  return { status, retry: () => setStatus('loading') };
}

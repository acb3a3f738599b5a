import { NavigationContainerRefContext } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { parseParcelLink } from '../domain/parcelLink';
import { findOldParcel } from '../services/planRepository';
import { useOpenParcel } from './useOpenParcel';
import { usePlan } from './usePlan';
import { useShowToast } from './useShowToast';

/** Opens the parcel of the link that started the app, and of every later link, in 3D. */
export function useParcelLinks(): void {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const plan = usePlan();
  const openParcel = useOpenParcel();
  const showToast = useShowToast();

  const openLink = useEffectEvent(async (url: string) => {
    const link = parseParcelLink(url);
    if (!link) return;
    // The URL outlives a restart for a language change, which would open the parcel again.
    clearInitialURL();
    if (link.kind === 'malformed') return showToast({ message: t('links.malformed') });
    const { oldParcelId } = link;
    if (!(await findOldParcel(plan, oldParcelId)))
      return showToast({ message: t('links.unknown') });
    // Back must end at Home. The intro stays unseen, so it opens at the next launch.
    if (navigation?.getRootState()?.routes[0]?.name === 'Intro') {
      navigation.resetRoot({ index: 0, routes: [{ name: 'Tabs' }] });
    }
    await openParcel({ oldParcelId, destination: 'Scene', asksFirst: true });
  });

  const reportReadFailure = useEffectEvent(() => showToast({ message: t('result.readFailed') }));

  useEffect(() => {
    const receiveUrl = (url: string) => void openLink(url).catch(() => reportReadFailure());
    const initialUrl = getLinkingURL();
    if (initialUrl) receiveUrl(initialUrl);
    const subscription = addEventListener('url', (event) => receiveUrl(event.url));
    return () => subscription.remove();
  }, []);
}

import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnlocked } from '../domain/wallet/unlocking';
import { useStores } from '../stores/storesContext';
import { removeLockedScreens } from './parcelStack';
import { useShowToast } from './useShowToast';

/** Closes every screen whose parcel is no longer unlocked, so that no screen checks for itself. */
export function useUnlockExpiry(): void {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const { wallet: walletStore } = useStores();
  const showToast = useShowToast();

  const closeLockedScreens = useEffectEvent(() => {
    const { wallet, now } = walletStore.getState();
    const currentRoutes = navigation?.getRootState()?.routes ?? [];
    const routes = removeLockedScreens(currentRoutes, (target) => isUnlocked(wallet, target, now));
    if (routes === currentRoutes) return;
    navigation?.resetRoot({ index: routes.length - 1, routes });
    if (routes.at(-1) !== currentRoutes.at(-1)) showToast({ message: t('wallet.window.ended') });
  });

  useEffect(() => walletStore.subscribe(() => closeLockedScreens()), [walletStore]);
  useEffect(() => navigation?.addListener('state', () => closeLockedScreens()), [navigation]);
}

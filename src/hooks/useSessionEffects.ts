import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../stores/storesContext';
import { useAccountId } from './useAuth';
import { getRequestsKey } from './useBuyerRequests';
import { useShowToast } from './useShowToast';
import { useSyncTriggers } from './useSyncTriggers';

/** Cleans up after a session: revokes its token, drops its cached requests, reports its expiry. */
export function useSessionEffects(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const accountId = useAccountId();
  const hasExpired = useAppStore('auth', (state) => state.signOutReason === 'expired');

  useSyncTriggers(useAppStore('auth', (state) => state.revokeTokens));

  useEffect(
    () => () => queryClient.removeQueries({ queryKey: getRequestsKey(accountId) }),
    [queryClient, accountId],
  );

  const reportExpiry = useEffectEvent(() =>
    showToast({
      message: t('auth.sessionExpired'),
      action: { label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') },
    }),
  );
  useEffect(() => {
    if (hasExpired) reportExpiry();
  }, [hasExpired]);
}

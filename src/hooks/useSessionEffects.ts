import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRequestDraft } from '../services/requestDraft';
import type { SignOutReason } from '../stores/authStore';
import { useAppStore } from '../stores/storesContext';
import { useAccountId } from './useAuth';
import { getRequestsKey } from './useBuyerRequests';
import { useShowToast } from './useShowToast';
import { useSyncTriggers } from './useSyncTriggers';

const MESSAGE_KEYS = {
  requested: 'auth.signOut.done',
  deleted: 'auth.deletion.done',
  expired: 'auth.sessionExpired',
} as const;

/** Cleans up after a session: revokes its token, drops its requests and draft, reports its end. */
export function useSessionEffects(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const accountId = useAccountId();
  const signOutReason = useAppStore('auth', (state) => state.signOutReason);

  useSyncTriggers(useAppStore('auth', (state) => state.revokeTokens));

  useEffect(
    () => () => queryClient.removeQueries({ queryKey: getRequestsKey(accountId) }),
    [queryClient, accountId],
  );

  const reportSignOut = useEffectEvent((reason: SignOutReason) => {
    const action = { label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') };
    showToast({
      message: t(MESSAGE_KEYS[reason]),
      action: reason === 'expired' ? action : undefined,
    });
  });
  useEffect(() => {
    if (signOutReason) reportSignOut(signOutReason);
    if (signOutReason === 'requested' || signOutReason === 'deleted') deleteRequestDraft();
  }, [signOutReason]);
}

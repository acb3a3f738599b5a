import { useEffect, useEffectEvent } from 'react';

import { hasUnsyncedEdits } from '../domain/follows/followList';
import { useServices } from '../platform/services';
import { useStores } from '../stores/storesContext';
import { useOpenAlert } from './useOpenAlert';
import { useSyncTriggers } from './useSyncTriggers';

/** Keeps the follows and the push registration in step, and opens the alerts that the user taps. */
export function useFollowAlerts(): void {
  const { notifications } = useServices();
  const { follows, settings, auth } = useStores();
  const { synchronize } = follows.getState();
  const openAlert = useEffectEvent(useOpenAlert());

  useSyncTriggers(synchronize);

  useEffect(
    () =>
      settings.subscribe(({ language, notificationsOn }, previous) => {
        if (language !== previous.language || notificationsOn !== previous.notificationsOn) {
          void synchronize();
        }
      }),
    [settings, synchronize],
  );

  useEffect(
    () =>
      auth.getState().addBeforeSignOutTask(async () => {
        if (hasUnsyncedEdits(follows.getState().list)) await synchronize();
      }),
    [auth, follows, synchronize],
  );

  useEffect(() => notifications.subscribeToTaps((alert) => void openAlert(alert)), [notifications]);
}

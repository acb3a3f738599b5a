import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../platform/services';
import { connectLiveUpdates } from '../services/liveUpdates';
import { useAppStore, useStores } from '../stores/storesContext';
import { useCallApi } from './useAuth';
import { getRequestsKey } from './useBuyerRequests';
import { LISTINGS_KEY } from './useListings';

/** The events of a bulk change within this time cause one refetch. */
const LISTINGS_REFETCH_DELAY_MS = 500;

/** Refetches what the server announces as changed, while the app is online and in front. */
export function useLiveUpdates(): void {
  const { apiBaseUrl } = useServices().config;
  const { planUpdate } = useStores();
  const callApi = useCallApi();
  const queryClient = useQueryClient();
  const session = useAppStore('auth', (state) => state.session);
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isFocused) return;
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleListingsRefetch(): void {
      refetchTimer ??= setTimeout(() => {
        refetchTimer = undefined;
        // A refetch would cancel the page that the user is waiting for.
        if (queryClient.isFetching({ queryKey: LISTINGS_KEY })) scheduleListingsRefetch();
        else void queryClient.invalidateQueries({ queryKey: LISTINGS_KEY });
      }, LISTINGS_REFETCH_DELAY_MS);
    }

    const disconnect = connectLiveUpdates({
      apiBaseUrl,
      token: session?.token,
      // The 401 of this call ends the session, and tells whether the account was deleted.
      onTokenRejected: () =>
        void callApi((client) => client.GET('/account')).catch(() => undefined),
      // The server replays nothing, so a new connection counts as a change.
      onMessage({ type }) {
        if (type === 'ready' || type === 'listingChanged') scheduleListingsRefetch();
        if (type === 'ready' || type === 'planPublished')
          void planUpdate.getState().checkForUpdate();
        if (session && (type === 'authenticated' || type === 'requestChanged')) {
          void queryClient.invalidateQueries({ queryKey: getRequestsKey(session.accountId) });
        }
      },
    });

    return () => {
      clearTimeout(refetchTimer);
      disconnect();
    };
  }, [apiBaseUrl, callApi, planUpdate, queryClient, session, isOnline, isFocused]);
}

import { NavigationContainerRefContext } from '@react-navigation/native';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback, useContext, useRef } from 'react';

import { getLeadingParcels, type ParcelResult } from '../domain/parcelResult';
import { isUnlocked } from '../domain/wallet/unlocking';
import type { QueryRecord } from '../domain/wallet/wallet';
import { i18n } from '../i18n/i18n';
import type { ParcelTarget } from '../navigation/routes';
import { useServices } from '../platform/services';
import type { AppStores } from '../stores/appStores';
import { useStores } from '../stores/storesContext';
import { buildParcelStack } from './parcelStack';
import { createParcelResultQuery } from './usePlan';

export interface OpenParcelRequest extends ParcelTarget {
  /** False only for an action by which the user agrees to spend a unit. */
  asksFirst: boolean;
}

const FAILURE_MESSAGE_KEYS = {
  notFound: 'query.notFound',
  readFailed: 'result.readFailed',
  saveFailed: 'wallet.unlockFailed',
} as const;

type UnlockOutcome = 'unlocked' | 'locked' | keyof typeof FAILURE_MESSAGE_KEYS;

function getLeadingZoning(result: ParcelResult): QueryRecord['zoning'] {
  const [newParcel] = getLeadingParcels(result);
  if (!newParcel) return null;
  return { zoningTypeId: newParcel.zoningType.id, planVersion: result.plan.version };
}

/** Reads the parcel first, so that one which cannot be shown is never charged. */
async function unlockParcel(
  stores: AppStores,
  queryClient: QueryClient,
  request: OpenParcelRequest,
): Promise<UnlockOutcome> {
  const { plan } = stores.plan.getState();
  let result: ParcelResult | null;
  try {
    result =
      plan && (await queryClient.fetchQuery(createParcelResultQuery(plan, request.oldParcelId)));
  } catch {
    return 'readFailed';
  }
  if (!result) return 'notFound';
  try {
    const zoning = getLeadingZoning(result);
    const mayOpen = await stores.wallet.getState().unlockParcel({ ...request, zoning });
    return mayOpen ? 'unlocked' : 'locked';
  } catch {
    return 'saveFailed';
  }
}

/**
 * Returns the one way to Result and 3D. It spends at most one unit, opens Preview if the parcel
 * stays locked, and reports a failure in a toast. Calls made while one is running are ignored.
 */
export function useOpenParcel(): (request: OpenParcelRequest) => Promise<void> {
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) throw new Error('useOpenParcel was called outside NavigationContainer');
  const stores = useStores();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const isRunningRef = useRef(false);

  return useCallback(
    async (request) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      const outcome = await unlockParcel(stores, queryClient, request);
      isRunningRef.current = false;

      const { oldParcelId, destination } = request;
      if (outcome === 'unlocked') {
        const { wallet, now } = stores.wallet.getState();
        const isResultUnlocked = isUnlocked(wallet, { oldParcelId, destination: 'Result' }, now);
        const currentRoutes = navigation.getRootState()?.routes ?? [];
        const routes = buildParcelStack(currentRoutes, request, isResultUnlocked);
        navigation.resetRoot({ index: routes.length - 1, routes });
        haptics.trigger('success');
      } else if (outcome === 'locked') {
        navigation.navigate('Preview', { oldParcelId, destination });
      } else {
        stores.toast.getState().showToast({ message: i18n.t(FAILURE_MESSAGE_KEYS[outcome]) });
        haptics.trigger('error');
      }
    },
    [haptics, navigation, queryClient, stores],
  );
}

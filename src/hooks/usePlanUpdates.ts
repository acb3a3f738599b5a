import { useEffect } from 'react';

import { i18n } from '../i18n/i18n';
import { useStores } from '../stores/storesContext';
import { useSyncTriggers } from './useSyncTriggers';

/** Checks for a plan at launch, on reconnection and in the foreground, and reports a switch. */
export function usePlanUpdates(): void {
  const { plan: planStore, planUpdate, toast } = useStores();

  useSyncTriggers(() => planUpdate.getState().checkForUpdate());

  useEffect(
    () =>
      planStore.subscribe(({ plan }, previous) => {
        if (!plan || plan.meta.version === previous.plan?.meta.version) return;
        const message = i18n.t('updates.updated', { version: plan.meta.version });
        toast.getState().showToast({ message });
      }),
    [planStore, toast],
  );
}

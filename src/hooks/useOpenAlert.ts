import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { findFollow } from '../domain/follows/followList';
import { parseOldParcelId } from '../domain/parcelId';
import type { Alert } from '../platform/notifications';
import { findOldParcel } from '../services/planRepository';
import { useStores } from '../stores/storesContext';
import { useOpenParcel } from './useOpenParcel';
import { useShowToast } from './useShowToast';

/** Returns a function that opens an alert's Result, free the first time. It never rejects. */
export function useOpenAlert(): (alert: Alert) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan: planStore, planUpdate, follows, wallet } = useStores();
  const openParcel = useOpenParcel();
  const showToast = useShowToast();

  /** Resolves to false if the device still lacks the change, so the free opening is kept. */
  async function ensurePlan({ oldParcelId, planVersion }: Alert): Promise<boolean> {
    const change = findFollow(follows.getState().list, oldParcelId)?.change;
    const openVersion = planStore.getState().plan?.meta.version;
    if (planVersion === openVersion || planVersion === change?.planVersion) return true;
    // The list shows the download's progress, or its failure with Retry.
    navigation.navigate('FollowedParcels', undefined, { pop: true });
    // A follow from another device needs its snapshot before the old plan is gone.
    await follows.getState().synchronize();
    return planUpdate.getState().checkForUpdate({ isManual: true });
  }

  async function openAlert(alert: Alert): Promise<void> {
    const { oldParcelId, planVersion } = alert;
    if (!parseOldParcelId(oldParcelId) || !(await ensurePlan(alert))) return;
    const { plan } = planStore.getState();
    if (plan && (await findOldParcel(plan, oldParcelId))) {
      await wallet.getState().unlockFromAlert(oldParcelId, planVersion);
      await openParcel({ oldParcelId, destination: 'Result', asksFirst: true });
    } else {
      // There is nothing to unlock: Preview explains that the parcel has left the plan.
      navigation.navigate('Preview', { oldParcelId, destination: 'Result' });
      await follows.getState().markChangeSeen(oldParcelId);
    }
  }

  return (alert) => openAlert(alert).catch(() => showToast({ message: t('common.saveFailed') }));
}

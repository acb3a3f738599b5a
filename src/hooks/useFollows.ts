import { useTranslation } from 'react-i18next';

import type { Follow } from '../domain/follows/follow';
import { findFollow, MAX_FOLLOW_COUNT } from '../domain/follows/followList';
import { useServices } from '../platform/services';
import { useAppStore, useStores } from '../stores/storesContext';
import { useShowToast } from './useShowToast';

export function useFollow(oldParcelId: string): Follow | undefined {
  return useAppStore('follows', (state) => findFollow(state.list, oldParcelId));
}

/** Each action reports its outcome in a toast. */
interface FollowActions {
  followParcel(oldParcelId: string): void;
  unfollowParcel(follow: Follow): void;
  dismissChange(oldParcelId: string): void;
  /** Switches the setting on, and asks for the permission wherever the system allows. */
  turnOnAlerts(): void;
}

export function useFollowActions(): FollowActions {
  const { t } = useTranslation();
  const { haptics, notifications } = useServices();
  const { follows, settings } = useStores();
  const showToast = useShowToast();
  const reportFailure = () => showToast({ message: t('common.saveFailed') });

  async function enableAlerts(): Promise<void> {
    await settings.getState().update({ notificationsOn: true });
    if (follows.getState().permission === 'blocked') await notifications.openSettings();
    else await follows.getState().requestPermission();
  }
  const turnOnAlerts = () => void enableAlerts().catch(reportFailure);

  async function saveFollow(oldParcelId: string): Promise<void> {
    if (!(await follows.getState().followParcel(oldParcelId))) {
      return showToast({ message: t('follows.limitReached', { max: MAX_FOLLOW_COUNT }) });
    }
    haptics.trigger('selection');
    const { notificationsOn } = settings.getState();
    if (notificationsOn) await follows.getState().requestPermission();
    if (notificationsOn && follows.getState().permission === 'granted') {
      return showToast({ message: t('follows.followed') });
    }
    showToast({
      message: t('follows.followedWithoutAlerts'),
      action: { label: t('follows.alerts.turnOn'), onPress: turnOnAlerts },
    });
  }

  async function deleteFollow(follow: Follow): Promise<void> {
    const { accountId } = follows.getState().list;
    await follows.getState().unfollowParcel(follow.oldParcelId);
    haptics.trigger('selection');
    function restoreFollow(): void {
      // The toast can outlast a sign-out.
      if (follows.getState().list.accountId !== accountId) return;
      follows.getState().restoreFollow(follow).catch(reportFailure);
    }
    showToast({
      message: t('follows.unfollowed'),
      action: { label: t('follows.undo'), onPress: restoreFollow },
    });
  }

  return {
    turnOnAlerts,
    followParcel: (oldParcelId) => void saveFollow(oldParcelId).catch(reportFailure),
    unfollowParcel: (follow) => void deleteFollow(follow).catch(reportFailure),
    dismissChange: (oldParcelId) =>
      void follows.getState().dismissChange(oldParcelId).catch(reportFailure),
  };
}

import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { createFollow, type Follow, updateChange } from '../domain/follows/follow';
import {
  addFollows,
  discardAccount,
  EMPTY_FOLLOW_LIST,
  findFollow,
  type FollowList,
  followListSchema,
  MAX_FOLLOW_COUNT,
  removeFollow,
  switchAccount,
  updateFollow,
} from '../domain/follows/followList';
import { getFormatters } from '../i18n/formatters';
import type { NotificationPermission } from '../platform/notifications';
import { readSnapshot } from '../services/followSnapshots';
import type { FollowSyncContext } from '../services/followSync';
import { defineStoredValue } from '../services/storedValue';
import { createFollowSynchronizer, type SynchronizerDependencies } from './followSynchronizer';
import type { WalletStore } from './walletStore';

const storedFollows = defineStoredValue('pafta.follows', 1, followListSchema);

/** An action that edits the list rejects, and changes nothing, if the storage write fails. */
export interface FollowsState {
  isLoaded: boolean;
  list: FollowList;
  permission: NotificationPermission;
  /** Reads the stored list once; later calls do nothing. */
  load(): Promise<void>;
  /** Resolves to false if MAX_FOLLOW_COUNT is reached. */
  followParcel(oldParcelId: string): Promise<boolean>;
  unfollowParcel(oldParcelId: string): Promise<void>;
  /** Undoes an unfollow. */
  restoreFollow(follow: Follow): Promise<void>;
  markChangeSeen(oldParcelId: string): Promise<void>;
  dismissChange(oldParcelId: string): Promise<void>;
  /** Shows the system's permission dialog, if the system still offers it. */
  requestPermission(): Promise<void>;
  /** Detects changes, syncs with the account and raises the due alerts. Never rejects. */
  synchronize(): Promise<void>;
}

export type FollowsStore = StoreApi<FollowsState>;

export function createFollowsStore(
  dependencies: SynchronizerDependencies & { wallet: WalletStore },
): FollowsStore {
  const { services, settings, plan: planStore, wallet, auth } = dependencies;
  const { notifications } = services;
  const storageMutex = new Mutex();

  return createStore<FollowsState>((set, get) => {
    const updateList: FollowSyncContext['updateList'] = (transform) =>
      storageMutex.runExclusive(async () => {
        const list = replaceEqualDeep(get().list, await transform(get().list));
        if (list === get().list) return;
        await storedFollows.write(list);
        set({ list });
      });

    /** Takes effect even if the write fails: another account's follows must not show. */
    function changeOwner(transform: (list: FollowList) => FollowList): void {
      void storageMutex.runExclusive(async () => {
        if (!get().isLoaded) return;
        set({ list: transform(get().list) });
        await storedFollows.write(get().list).catch(() => undefined);
      });
    }

    // The list has the wallet's owner, which a 401 keeps and a sign-out or a deletion ends.
    wallet.subscribe(({ wallet: { accountId } }, previous) => {
      if (accountId === previous.wallet.accountId) return;
      changeOwner((list) => switchAccount(list, accountId));
    });

    auth.subscribe(({ signOutReason }, { session: endedSession }) => {
      if (signOutReason !== 'deleted' || !endedSession) return;
      changeOwner((list) => discardAccount(list, endedSession.accountId));
    });

    async function refreshPermission(): Promise<void> {
      const { t } = getFormatters(settings.getState().language);
      await notifications.configureChannel(t('follows.alerts.title'));
      set({ permission: await notifications.getPermission() });
    }

    const synchronize = createFollowSynchronizer(dependencies, {
      updateList,
      getList: () => get().list,
      async checkAlertsEnabled() {
        await refreshPermission();
        return settings.getState().notificationsOn && get().permission === 'granted';
      },
    });

    async function editList(transform: Parameters<typeof updateList>[0]): Promise<void> {
      await updateList(transform);
      void synchronize();
    }

    return {
      isLoaded: false,
      list: EMPTY_FOLLOW_LIST,
      permission: 'requestable',
      synchronize,

      load: () =>
        storageMutex.runExclusive(async () => {
          if (get().isLoaded) return;
          const storedList = (await storedFollows.read()) ?? EMPTY_FOLLOW_LIST;
          // The owners differ after a kill during sign-in or sign-out.
          const list = switchAccount(storedList, wallet.getState().wallet.accountId);
          set({ list, isLoaded: true });
        }),

      async followParcel(oldParcelId) {
        await editList(async (list) => {
          const { plan } = planStore.getState();
          if (!plan || list.follows.length >= MAX_FOLLOW_COUNT) return list;
          const snapshot = await readSnapshot(plan, oldParcelId);
          return addFollows(list, [createFollow(oldParcelId, snapshot, Date.now())]);
        });
        return findFollow(get().list, oldParcelId) !== undefined;
      },

      unfollowParcel: (oldParcelId) => editList((list) => removeFollow(list, oldParcelId)),

      restoreFollow: (follow) =>
        editList((list) => addFollows(list, [{ ...follow, syncedVersion: null }])),

      markChangeSeen: (oldParcelId) =>
        updateList((list) =>
          updateFollow(list, oldParcelId, (follow) => updateChange(follow, { isSeen: true })),
        ),

      dismissChange: (oldParcelId) =>
        updateList((list) =>
          updateFollow(list, oldParcelId, (follow) => ({ ...follow, change: null })),
        ),

      async requestPermission() {
        await refreshPermission();
        if (get().permission !== 'requestable') return;
        set({ permission: await notifications.requestPermission() });
        void synchronize();
      },
    };
  });
}

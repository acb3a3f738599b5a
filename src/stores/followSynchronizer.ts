import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import { updateChange, wasPushed } from '../domain/follows/follow';
import { updateFollow } from '../domain/follows/followList';
import { getFormatters } from '../i18n/formatters';
import type { Services } from '../platform/services';
import type { CallApi } from '../services/api/client';
import { detectChanges } from '../services/followSnapshots';
import { type FollowSyncContext, type RemoteFollow, syncFollows } from '../services/followSync';
import { composeAlert } from '../services/localAlerts';
import type { PlanPackage } from '../services/planPackage';
import { createPushRegistrar } from '../services/pushRegistration';
import type { Session } from '../services/storedSession';
import type { AuthStore } from './authStore';
import type { PlanStore } from './planStore';
import type { SettingsState } from './settingsStore';

export interface SynchronizerDependencies {
  services: Pick<Services, 'notifications'>;
  settings: StoreApi<SettingsState>;
  plan: PlanStore;
  auth: AuthStore;
}

interface FollowsAccess extends Pick<FollowSyncContext, 'getList' | 'updateList'> {
  /** Reads the system permission again, and combines it with the user's setting. */
  checkAlertsEnabled(): Promise<boolean>;
}

/**
 * Returns the function that detects changes, syncs with the account and raises the alerts that are
 * due. It never rejects: every step is stored, so the next call resumes after a failure or a kill.
 */
export function createFollowSynchronizer(
  { services, settings, plan: planStore, auth }: SynchronizerDependencies,
  { getList, updateList, checkAlertsEnabled }: FollowsAccess,
): () => Promise<void> {
  const registerPush = createPushRegistrar(services.notifications);
  const runMutex = new Mutex();
  let queuedRun: Promise<void> | null = null;

  /** Its calls reject once `session` has ended, so that no edit crosses between accounts. */
  function createSyncContext(session: Session, plan: PlanPackage): FollowSyncContext {
    function assertSession(): void {
      if (auth.getState().session?.token !== session.token) throw new Error('The session ended');
      if (getList().accountId !== session.accountId) throw new Error('The list changed its owner');
    }
    const callApi: CallApi = (request) => {
      assertSession();
      return auth.getState().callApi(request);
    };
    return {
      plan,
      callApi,
      getList,
      updateList: (transform) =>
        updateList((list) => {
          assertSession();
          return transform(list);
        }),
    };
  }

  async function raiseAlerts(plan: PlanPackage, remoteFollows: RemoteFollow[], isEnabled: boolean) {
    const formatters = getFormatters(settings.getState().language);
    for (const follow of getList().follows) {
      const { oldParcelId, change } = follow;
      // A change in a plan that was installed during this run is left to the next run.
      if (!change?.pendingAlertSince || follow.snapshot.plan.version !== plan.meta.version)
        continue;
      const remote = remoteFollows.find((candidate) => candidate.oldParcelId === oldParcelId);
      if (isEnabled && !wasPushed(change, remote?.pushedPlanVersions ?? [])) {
        const notification = composeAlert(formatters, plan, follow, change.planVersion);
        await services.notifications.showNotification(notification);
      }
      await updateList((list) =>
        updateFollow(list, oldParcelId, (latest) =>
          latest.change?.planVersion === change.planVersion
            ? updateChange(latest, { pendingAlertSince: null })
            : latest,
        ),
      );
    }
  }

  async function runSynchronization(): Promise<void> {
    queuedRun = null;
    const isEnabled = await checkAlertsEnabled();
    const { plan } = planStore.getState();
    const { session } = auth.getState();
    if (!plan) return;
    if (!session) return raiseAlerts(plan, [], isEnabled);

    // While the server is unreachable, the alerts stay pending: it may have pushed them.
    const context = createSyncContext(session, plan);
    await raiseAlerts(plan, await syncFollows(context), isEnabled);
    const { language } = settings.getState();
    await registerPush({ sessionToken: session.token, language, isEnabled }, context.callApi);
  }

  return async () => {
    const { plan } = planStore.getState();
    // Outside the queue, so that a slow request does not delay the change on screen.
    if (plan) await updateList((list) => detectChanges(list, plan)).catch(() => undefined);
    queuedRun ??= runMutex.runExclusive(runSynchronization).catch(() => undefined);
    await queuedRun;
  };
}

import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { supersedesPlan } from '../domain/planVersion';
import type { Services } from '../platform/services';
import { createCallApi } from '../services/api/client';
import { hasErrorCode } from '../services/api/errors';
import {
  getPackageFailure,
  type PlanRelease,
  PlanUpdateError,
  type UpdateFailure,
} from '../services/planUpdater';
import type { FollowsStore } from './followsStore';
import type { PlanStore } from './planStore';

export type UpdateStatus =
  | { phase: 'idle' | 'checking' | 'current' }
  | { phase: 'downloading'; version: string; percent: number }
  | { phase: 'failed'; failure: UpdateFailure };

export interface PlanUpdateState {
  status: UpdateStatus;
  /**
   * Installs the published plan if it is newer, then alerts the followed parcels that changed.
   * Resolves to whether the device has the latest plan, and never rejects. Unless `isManual`,
   * `status` changes only if there is something to download.
   */
  checkForUpdate(options?: { isManual?: boolean }): Promise<boolean>;
}

interface PlanUpdateDependencies {
  services: Pick<Services, 'config'>;
  plan: PlanStore;
  follows: FollowsStore;
}

export function createPlanUpdateStore(
  dependencies: PlanUpdateDependencies,
): StoreApi<PlanUpdateState> {
  const { services, plan: planStore, follows } = dependencies;
  const { apiBaseUrl } = services.config;
  // A check queues behind the running one, whose answer may predate the publication.
  const checkMutex = new Mutex();
  /** Automatic checks do not download this package again until the next launch. */
  let damagedSha256: string | null = null;

  async function fetchLatestRelease(): Promise<PlanRelease | null> {
    try {
      return await createCallApi(apiBaseUrl)((client) => client.GET('/plan/latest'));
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return null;
      throw error;
    }
  }

  return createStore<PlanUpdateState>((set, get) => {
    function reportProgress(version: string, ratio: number): void {
      const { status } = get();
      const percent = Math.floor(ratio * 100);
      if (status.phase === 'downloading' && status.percent === percent) return;
      set({ status: { phase: 'downloading', version, percent } });
    }

    async function installRelease(release: PlanRelease): Promise<boolean> {
      const onProgress = (ratio: number) => reportProgress(release.version, ratio);
      const url = apiBaseUrl + release.downloadPath;
      try {
        onProgress(0);
        await planStore.getState().install({ release, url, onProgress });
      } catch (error) {
        const failure = error instanceof PlanUpdateError ? error.failure : getPackageFailure(error);
        if (failure === 'damaged') damagedSha256 = release.sha256;
        set({ status: { phase: 'failed', failure } });
        return false;
      }
      set({ status: { phase: 'current' } });
      await follows.getState().synchronize();
      return true;
    }

    async function runCheck(isManual: boolean): Promise<boolean> {
      function reportStatus(status: UpdateStatus): void {
        if (isManual) set({ status });
      }

      let release: PlanRelease | null;
      try {
        release = await fetchLatestRelease();
      } catch {
        reportStatus({ phase: 'failed', failure: 'connection' });
        return false;
      }
      const { plan } = planStore.getState();
      if (release && (!plan || supersedesPlan(release, plan.meta))) {
        return (isManual || release.sha256 !== damagedSha256) && installRelease(release);
      }
      if (!plan) reportStatus({ phase: 'failed', failure: 'missing' });
      else if (isManual || get().status.phase === 'failed') set({ status: { phase: 'current' } });
      return plan !== null;
    }

    return {
      status: { phase: 'idle' },
      checkForUpdate({ isManual = false } = {}) {
        // Set before queueing, since an automatic check can hold the mutex until its timeout.
        if (isManual && get().status.phase !== 'downloading')
          set({ status: { phase: 'checking' } });
        return checkMutex.runExclusive(() => runCheck(isManual));
      },
    };
  });
}

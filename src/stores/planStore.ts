import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { supersedesPlan } from '../domain/planVersion';
import type { Services } from '../platform/services';
import type { PlanFailure, PlanPackage } from '../services/planPackage';
import {
  deleteOtherFiles,
  downloadPlan,
  type DownloadRequest,
  openStoredPlans,
  PlanUpdateError,
} from '../services/planUpdater';

export interface PlanState {
  plan: PlanPackage | null;
  failure: PlanFailure | null;
  /** Opens the newest stored package. It does nothing once a plan is open. */
  load(): Promise<void>;
  /** Downloads a package and switches to it. After a rejection, the open plan is unchanged. */
  install(request: DownloadRequest): Promise<void>;
}

export type PlanStore = StoreApi<PlanState>;

export function createPlanStore({ planStorage }: Pick<Services, 'planStorage'>): PlanStore {
  const directoryMutex = new Mutex();
  let bundledFileName: string | null = null;
  let openFileName: string | null = null;
  /** Stays open until the next switch, so that the reads in progress can finish. */
  let replacedPlan: PlanPackage | null = null;

  const deleteUnusedFiles = () => deleteOtherFiles(planStorage, [bundledFileName, openFileName]);

  return createStore<PlanState>((set, get) => {
    async function openNewestPlan(): Promise<void> {
      if (get().plan) return;
      const { newest, failure, ...stored } = await openStoredPlans(planStorage);
      bundledFileName = stored.bundledFileName;
      openFileName = newest?.fileName ?? null;
      deleteUnusedFiles();
      set({ plan: newest?.plan ?? null, failure });
    }

    async function switchToDownload(request: DownloadRequest): Promise<void> {
      const { fileName, plan } = await downloadPlan(planStorage, request);
      const currentPlan = get().plan;
      if (currentPlan && !supersedesPlan(plan.meta, currentPlan.meta)) {
        await plan.database.close();
        const message = `Version ${plan.meta.version} does not follow ${currentPlan.meta.version}`;
        throw new PlanUpdateError('damaged', message);
      }
      await replacedPlan?.database.close();
      replacedPlan = currentPlan;
      openFileName = fileName;
      set({ plan, failure: null });
    }

    return {
      plan: null,
      failure: null,
      async load() {
        // The app must not wait for a download that the background task has started.
        if (!get().plan) await directoryMutex.runExclusive(openNewestPlan);
      },
      install: (request) =>
        directoryMutex.runExclusive(() => switchToDownload(request).finally(deleteUnusedFiles)),
    };
  });
}

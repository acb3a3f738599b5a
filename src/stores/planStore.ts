import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../platform/services';
import {
  openPlanPackage,
  type PlanFailure,
  type PlanPackage,
  PlanPackageError,
} from '../services/planPackage';

export interface PlanState {
  plan: PlanPackage | null;
  failure: PlanFailure | null;
  load(): Promise<void>;
}

export function createPlanStore({ planStorage }: Services): StoreApi<PlanState> {
  return createStore<PlanState>((set) => ({
    plan: null,
    failure: null,
    async load() {
      try {
        const fileName = await planStorage.installBundledPackage();
        if (fileName === null) throw new PlanPackageError('missing', 'No package is bundled');
        const plan = await openPlanPackage(await planStorage.openDatabase(fileName));
        set({ plan, failure: null });
      } catch (error) {
        set({ failure: error instanceof PlanPackageError ? error.failure : 'damaged' });
      }
    },
  }));
}

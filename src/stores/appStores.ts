import type { Services } from '../platform/services';
import { createAuthStore } from './authStore';
import { createFollowsStore } from './followsStore';
import { createPlanStore } from './planStore';
import { createPlanUpdateStore } from './planUpdateStore';
import { createQueryFormStore } from './queryFormStore';
import { createReportAuthorStore } from './reportAuthorStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';
import { createWalletStore } from './walletStore';

export function createAppStores(services: Services) {
  const settings = createSettingsStore(services);
  const plan = createPlanStore(services);
  const wallet = createWalletStore();
  const auth = createAuthStore({ services, wallet });
  const follows = createFollowsStore({ services, settings, plan, wallet, auth });
  return {
    settings,
    plan,
    wallet,
    auth,
    follows,
    planUpdate: createPlanUpdateStore({ services, plan, follows }),
    reportAuthor: createReportAuthorStore(),
    queryForm: createQueryFormStore(),
    toast: createToastStore(),
  };
}

export type AppStores = ReturnType<typeof createAppStores>;

/** Reads the stored state. Stores that depend on the plan or the wallet load after them. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  const { settings, plan, wallet, auth, follows, reportAuthor, queryForm } = stores;
  await Promise.all([settings, plan, wallet, reportAuthor].map((store) => store.getState().load()));
  await auth.getState().load();
  await follows.getState().load();
  queryForm.setState({ neighbourhoodId: settings.getState().lastNeighbourhoodId });
}

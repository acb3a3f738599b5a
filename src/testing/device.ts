import { createAppStores, loadAppStores } from '../stores/appStores';
import { createTestServices } from './services';

/**
 * Starts the stores with no view. Passing the `services` of an earlier device restarts it, with
 * the same plan files, session and notification permission.
 */
export async function startDevice(overrides = {}) {
  const services = createTestServices(overrides);
  const stores = createAppStores(services);
  await loadAppStores(stores);
  const getFollows = () => stores.follows.getState().list.follows;
  return {
    services,
    stores,
    getFollows,
    getFollowedIds: () => getFollows().map((follow) => follow.oldParcelId),
    getPlanVersion: () => stores.plan.getState().plan?.meta.version,
    getAlerts: () => services.notifications.shownNotifications.map(({ data }) => data),
    checkForUpdate: () => stores.planUpdate.getState().checkForUpdate({ isManual: true }),
    synchronize: () => stores.follows.getState().synchronize(),
    async followParcel(oldParcelId: string) {
      await stores.follows.getState().followParcel(oldParcelId);
      await stores.follows.getState().requestPermission();
      await stores.follows.getState().synchronize();
    },
    async unfollowParcel(oldParcelId: string) {
      await stores.follows.getState().unfollowParcel(oldParcelId);
      await stores.follows.getState().synchronize();
    },
  };
}

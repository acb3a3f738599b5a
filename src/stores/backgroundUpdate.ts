import { type AppStores, loadAppStores } from './appStores';

/** Runs the periodic task, either headless or beside the open app, whose stores it shares. */
export async function runBackgroundUpdate(stores: AppStores): Promise<void> {
  // The follows load last. Loading again would reset what the user is doing in the open app.
  if (!stores.follows.getState().isLoaded) await loadAppStores(stores);
  // First, since the system may end the task during the download.
  await stores.follows.getState().synchronize();
  await stores.planUpdate.getState().checkForUpdate();
}

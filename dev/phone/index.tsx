import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '../../src/App';
import { definePlanUpdateTask } from '../../src/native/planUpdateTask';
import { createNativeServices } from '../../src/native/services';
import { createAppStores } from '../../src/stores/appStores';
import { runBackgroundUpdate } from '../../src/stores/backgroundUpdate';
import planAssetId from '../assets/plan.db';
import { createDevConfig } from '../devConfig';
import { DevTools } from '../DevTools';
import { createFakeBilling } from '../fakeBilling';

void preventAutoHideAsync();

// The API runs on the computer that serves this bundle.
const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const billing = createFakeBilling();
const services = createNativeServices({
  config: createDevConfig(metroHostname),
  billing,
  planAssetId,
});
const stores = createAppStores(services);

function PhoneRoot() {
  return (
    <>
      <App services={services} stores={stores} />
      <DevTools billing={billing} />
    </>
  );
}

definePlanUpdateTask(() => runBackgroundUpdate(stores));
registerRootComponent(PhoneRoot);

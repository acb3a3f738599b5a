import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { readBuildConfig } from './src/config/appConfig';
import { definePlanUpdateTask } from './src/native/planUpdateTask';
import { createNativeServices } from './src/native/services';
import { unavailableBilling } from './src/services/unavailableBilling';
import { createAppStores } from './src/stores/appStores';
import { runBackgroundUpdate } from './src/stores/backgroundUpdate';

void preventAutoHideAsync();

// require.context lets a checkout without the operator's package bundle too.
const planAssets = require.context('./assets/plan', false, /^\.\/plan\.db$/);
const [planAssetPath] = planAssets.keys();

const services = createNativeServices({
  config: readBuildConfig(),
  billing: unavailableBilling,
  planAssetId: planAssetPath === undefined ? null : planAssets<number>(planAssetPath),
});
const stores = createAppStores(services);

definePlanUpdateTask(() => runBackgroundUpdate(stores));
registerRootComponent(() => createElement(App, { services, stores }));

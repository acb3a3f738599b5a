import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { App } from '../../src/App';
import type { Services } from '../../src/platform/services';
import { createAppStores } from '../../src/stores/appStores';
import { createDevConfig } from '../devConfig';
import { DevTools } from '../DevTools';
import { createFakeBilling } from '../fakeBilling';
import { API_PORT_STORAGE_KEY, DEV_PORTS } from '../ports';
import { PreviewBlurView } from './blurView';
import { previewDocuments } from './documents';
import { PreviewHtmlView } from './htmlView';
import { previewLayoutDirection } from './layoutDirection';
import { previewLocation } from './location';
import { PreviewMapView } from './mapView';
import { createPreviewNotifications } from './notifications';
import { ignoreFrameMessagesAsLinks } from './parcelLinks';
import { createPreviewPlanStorage } from './planStorage';
import { PreviewSceneView } from './sceneView';
import { previewTokenStorage } from './tokenStorage';

const apiPort = Number(localStorage.getItem(API_PORT_STORAGE_KEY) ?? DEV_PORTS.api);
const config = createDevConfig(location.hostname, apiPort);
const billing = createFakeBilling();
const services: Services = {
  config,
  billing,
  documents: previewDocuments,
  haptics: { trigger: () => undefined },
  layoutDirection: previewLayoutDirection,
  location: previewLocation,
  notifications: createPreviewNotifications(config.apiBaseUrl),
  planStorage: createPreviewPlanStorage(),
  storeReview: { getStoreUrl: () => null, requestReview: () => Promise.resolve() },
  tokenStorage: previewTokenStorage,
  BlurView: PreviewBlurView,
  HtmlView: PreviewHtmlView,
  MapView: PreviewMapView,
  SceneView: PreviewSceneView,
};
const stores = createAppStores(services);

// react-native-web takes the layout direction from the "dir" prop of a View.
const directionProps = { dir: previewLayoutDirection.isRightToLeft ? 'rtl' : 'ltr' };

function PreviewRoot() {
  return (
    <View {...directionProps} style={{ flex: 1, overflow: 'hidden' }}>
      <App services={services} stores={stores} />
      <DevTools billing={billing} />
    </View>
  );
}

ignoreFrameMessagesAsLinks();
registerRootComponent(PreviewRoot);

import { createTestBilling } from './billing';
import { TestBlurView } from './blurView';
import { createTestDocuments } from './documents';
import { TestHtmlView } from './htmlView';
import { createTestLocation } from './location';
import { TestMapView } from './mapView';
import { createTestNotifications } from './notifications';
import { createTestPlanStorage } from './planStorage';
import { TestSceneView } from './sceneView';
import { createTestTokenStorage } from './tokenStorage';

/** Nothing listens on this port, so by default the app has no server. */
export const TEST_CONFIG = {
  apiBaseUrl: 'http://127.0.0.1:9',
  linkBaseUrl: 'https://pafta.example',
  appVersion: '1.0.0',
};

export function createTestServices(overrides = {}) {
  return {
    config: TEST_CONFIG,
    billing: createTestBilling(),
    documents: createTestDocuments(),
    haptics: { trigger: jest.fn() },
    layoutDirection: { isRightToLeft: false, restartWithDirection: jest.fn(async () => {}) },
    location: createTestLocation(),
    notifications: createTestNotifications(),
    planStorage: createTestPlanStorage(),
    storeReview: {
      getStoreUrl: () => 'https://store.example/pafta',
      requestReview: jest.fn(async () => {}),
    },
    tokenStorage: createTestTokenStorage(),
    BlurView: TestBlurView,
    HtmlView: TestHtmlView,
    MapView: TestMapView,
    SceneView: TestSceneView,
    ...overrides,
  };
}

import type { Services } from '../platform/services';
import { NativeBlurView } from './blurView';
import { nativeDocuments } from './documents';
import { nativeHaptics } from './haptics';
import { NativeHtmlView } from './htmlView';
import { nativeLayoutDirection } from './layoutDirection';
import { nativeLocation } from './location';
import { NativeMapView } from './mapView';
import { nativeNotifications } from './notifications';
import { createNativePlanStorage } from './planStorage';
import { NativeSceneView } from './sceneView';
import { nativeStoreReview } from './storeReview';
import { nativeTokenStorage } from './tokenStorage';

interface NativeServiceOptions extends Pick<Services, 'config' | 'billing'> {
  /** The result of requiring the bundled plan package, or null if the build has none. */
  planAssetId: number | null;
}

export function createNativeServices(options: NativeServiceOptions): Services {
  return {
    config: options.config,
    billing: options.billing,
    documents: nativeDocuments,
    haptics: nativeHaptics,
    layoutDirection: nativeLayoutDirection,
    location: nativeLocation,
    notifications: nativeNotifications,
    planStorage: createNativePlanStorage(options.planAssetId),
    storeReview: nativeStoreReview,
    tokenStorage: nativeTokenStorage,
    BlurView: NativeBlurView,
    HtmlView: NativeHtmlView,
    MapView: NativeMapView,
    SceneView: NativeSceneView,
  };
}

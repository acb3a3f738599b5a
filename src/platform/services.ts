import { createContext, useContext } from 'react';

import type { AppConfig } from '../config/appConfig';
import type { Billing } from './billing';
import type { BlurView } from './blurView';
import type { Documents } from './documents';
import type { Haptics } from './haptics';
import type { HtmlView } from './htmlView';
import type { LayoutDirection } from './layoutDirection';
import type { Location } from './location';
import type { MapView } from './mapView';
import type { Notifications } from './notifications';
import type { PlanStorage } from './planStorage';
import type { SceneView } from './sceneView';
import type { StoreReview } from './storeReview';
import type { TokenStorage } from './tokenStorage';

/** The device capabilities that an entry point passes to the app. */
export interface Services {
  config: AppConfig;
  billing: Billing;
  documents: Documents;
  haptics: Haptics;
  layoutDirection: LayoutDirection;
  location: Location;
  notifications: Notifications;
  planStorage: PlanStorage;
  storeReview: StoreReview;
  tokenStorage: TokenStorage;
  BlurView: BlurView;
  HtmlView: HtmlView;
  MapView: MapView;
  SceneView: SceneView;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Location } from '../platform/location';

const POSITION_TIMEOUT_MS = 20_000;

/** expo-location has no timeout of its own. */
function getPositionFix(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position fix within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createNativeLocation(): Location {
  // Android reports a first denial and an expired one-time grant alike, with canAskAgain.
  let wasRequestDenied = false;
  return {
    async isPermissionDenied() {
      const { granted, canAskAgain } = await getForegroundPermissionsAsync();
      return !granted && (wasRequestDenied || !canAskAgain);
    },
    async requestPosition() {
      const { granted } = await requestForegroundPermissionsAsync();
      wasRequestDenied = !granted;
      if (!granted) return null;
      const { coords } = await getPositionFix();
      return [coords.longitude, coords.latitude];
    },
  };
}

export const nativeLocation = createNativeLocation();

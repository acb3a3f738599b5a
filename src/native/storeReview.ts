import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';

import type { StoreReview } from '../platform/storeReview';

export const nativeStoreReview: StoreReview = {
  getStoreUrl: storeUrl,
  async requestReview() {
    if (await isAvailableAsync()) await requestReview();
  },
};

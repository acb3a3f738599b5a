import type { Billing } from '../platform/billing';

/** The production billing until an app store is connected: it sells nothing. */
export const unavailableBilling: Billing = {
  listProducts: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ status: 'failed' }),
  restore: () => Promise.resolve([]),
};

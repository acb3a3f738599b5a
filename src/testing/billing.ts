import { createFakeBilling, type FakeBillingSettings } from '../../dev/fakeBilling';

export function createTestBilling(outcome: FakeBillingSettings['outcome'] = 'success') {
  return createFakeBilling({ delayMs: 0, outcome });
}

import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { isPack, PRODUCT_IDS, type ProductId } from '../src/domain/wallet/products';
import { addUtcMonth } from '../src/domain/wallet/subscription';
import { type Purchase, purchaseSchema } from '../src/domain/wallet/wallet';
import type { Billing } from '../src/platform/billing';
import { defineStoredValue } from '../src/services/storedValue';

/** The first three are results of `purchase`; the last two also affect the product list. */
export const FAKE_OUTCOMES = ['success', 'cancelled', 'failed', 'unreachable', 'empty'] as const;

const PRICES_TRY: Record<ProductId, number> = {
  credits_5: 250,
  credits_20: 800,
  credits_40: 1400,
  starter: 900,
  professional: 2400,
  vip: 4900,
};

const settingsSchema = z.object({ delayMs: z.number(), outcome: z.enum(FAKE_OUTCOMES) });
const storedSettings = defineStoredValue('pafta.dev.billing', 1, settingsSchema);
/** The fake store's own record of what it has sold. */
const storedPurchases = defineStoredValue('pafta.dev.purchases', 1, z.array(purchaseSchema));

export type FakeBillingSettings = z.infer<typeof settingsSchema>;

export interface FakeBilling extends Billing {
  readSettings(): Promise<FakeBillingSettings>;
  writeSettings(settings: FakeBillingSettings): Promise<void>;
}

/** Returns a purchase whose receipt the development server accepts. */
export function createFakePurchase(productId: ProductId, at: number = Date.now()): Purchase {
  const id = randomUUID();
  const periodEnd = isPack(productId) ? null : addUtcMonth(at);
  const receipt = JSON.stringify({
    fake: true,
    transactionId: id,
    productId,
    purchasedAt: new Date(at),
    periodEnd: periodEnd === null ? null : new Date(periodEnd),
  });
  return { id, productId, receipt, periodEnd, at };
}

/** `defaultSettings` apply until `writeSettings` stores others. */
export function createFakeBilling(
  defaultSettings: FakeBillingSettings = { delayMs: 500, outcome: 'success' },
): FakeBilling {
  const readSettings = async () => (await storedSettings.read()) ?? defaultSettings;
  const readPurchases = async () => (await storedPurchases.read()) ?? [];

  async function waitForOutcome(): Promise<FakeBillingSettings['outcome']> {
    const { delayMs, outcome } = await readSettings();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return outcome;
  }

  function checkReachable(outcome: FakeBillingSettings['outcome']): void {
    if (outcome === 'unreachable') throw new Error('The fake billing outcome is "unreachable"');
  }

  return {
    readSettings,
    writeSettings: storedSettings.write,

    async listProducts() {
      const { outcome } = await readSettings();
      checkReachable(outcome);
      if (outcome === 'empty') return [];
      return PRODUCT_IDS.map((id) => ({ id, price: PRICES_TRY[id], currency: 'TRY' }));
    },

    async purchase(productId) {
      const outcome = await waitForOutcome();
      if (outcome !== 'success') return { status: outcome === 'cancelled' ? outcome : 'failed' };
      const purchase = createFakePurchase(productId);
      await storedPurchases.write([...(await readPurchases()), purchase]);
      return { status: 'success', purchase };
    },

    async restore() {
      checkReachable(await waitForOutcome());
      return readPurchases();
    },
  };
}

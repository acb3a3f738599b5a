import { INITIAL_WALLET } from '../domain/wallet/wallet';
import { unavailableBilling } from '../services/unavailableBilling';
import { createTestBilling } from '../testing/billing';
import { failNextStorageWrite, loadWalletStore, readWallet } from '../testing/wallet';
import { purchaseProduct, restoreFromBilling } from './purchasing';

/** Returns a billing that calls `interrupt` after the payment, before it answers. */
function createInterruptedBilling(interrupt) {
  const billing = createTestBilling();
  async function purchase(productId) {
    const result = await billing.purchase(productId);
    await interrupt();
    return result;
  }
  return { ...billing, purchase };
}

test('a purchase is on disk when it resolves', async () => {
  const outcome = await purchaseProduct(createTestBilling(), await loadWalletStore(), 'credits_20');
  expect(outcome).toBe('purchased');
  expect(await readWallet()).toMatchObject({ credits: 20, openOrders: [] });
});

test.each(['cancelled', 'failed'])('a %s purchase leaves the wallet unchanged', async (outcome) => {
  const store = await loadWalletStore();
  expect(await purchaseProduct(createTestBilling(outcome), store, 'vip')).toBe(outcome);
  expect(await readWallet()).toEqual(INITIAL_WALLET);
});

test('no payment starts if the order cannot be stored', async () => {
  const billing = { ...unavailableBilling, purchase: jest.fn() };
  const store = await loadWalletStore();
  failNextStorageWrite();
  expect(await purchaseProduct(billing, store, 'credits_5')).toBe('notStarted');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test.each([
  ['notSaved', failNextStorageWrite],
  ['failed', () => Promise.reject(new Error('The connection to the store was lost'))],
])('after the outcome %s, a restore credits the paid pack once', async (outcome, interrupt) => {
  const billing = createInterruptedBilling(interrupt);
  expect(await purchaseProduct(billing, await loadWalletStore(), 'credits_5')).toBe(outcome);

  const restartedStore = await loadWalletStore();
  expect(await restoreFromBilling(billing, restartedStore)).toBe('restored');
  expect(await restoreFromBilling(billing, restartedStore)).toBe('nothingToRestore');
  expect((await readWallet()).credits).toBe(5);
});

test('a restore that overtakes the purchase does not credit the pack twice', async () => {
  const store = await loadWalletStore();
  const billing = createInterruptedBilling(() => restoreFromBilling(billing, store));
  expect(await purchaseProduct(billing, store, 'credits_5')).toBe('purchased');
  expect((await readWallet()).credits).toBe(5);
});

test('a restore reports an unreachable store', async () => {
  const outcome = await restoreFromBilling(
    createTestBilling('unreachable'),
    await loadWalletStore(),
  );
  expect(outcome).toBe('restoreFailed');
});

import { millisecondsInDay as DAY } from 'date-fns/constants';

import { createPurchase, createWallet } from '../../testing/walletFixtures';
import { needsRestore, openOrder, recordPurchase, restorePurchases } from './purchases';

const NOW = Date.UTC(2027, 0, 10);
const PACK = createPurchase('credits_5', 'pack', NOW);
const VIP = createPurchase('vip', 'vip', NOW);
const interruptedWallet = openOrder(createWallet(), { productId: 'credits_5', at: NOW });

test.each([5, 20, 40])('a pack of %i adds its credits and is queued', (count) => {
  const wallet = recordPurchase(createWallet(), createPurchase(`credits_${count}`, 'pack', NOW));
  expect(wallet).toMatchObject({ credits: count, queue: [{ kind: 'purchase', id: 'pack' }] });
});

test('a transaction is applied once', () => {
  const wallet = recordPurchase(createWallet(), PACK);
  expect(recordPurchase(wallet, PACK)).toBe(wallet);
});

test('a restore credits the pack of an interrupted order', () => {
  const wallet = restorePurchases(interruptedWallet, [PACK], NOW);
  expect(wallet).toMatchObject({ credits: 5, openOrders: [] });
});

test('one interrupted order credits one pack', () => {
  const purchases = [PACK, { ...PACK, id: 'other' }];
  expect(restorePurchases(interruptedWallet, purchases, NOW).credits).toBe(5);
});

test('an interrupted order does not credit an older pack', () => {
  const oldPack = createPurchase('credits_5', 'old', NOW - 2 * DAY);
  expect(restorePurchases(interruptedWallet, [oldPack], NOW).credits).toBe(0);
});

test('a restore on a new install does not credit a pack again', () => {
  expect(restorePurchases(createWallet(), [PACK], NOW).credits).toBe(0);
});

test('a restore on a new install brings back a running subscription', () => {
  expect(restorePurchases(createWallet(), [VIP], NOW).subscription.tier).toBe('vip');
});

test('a restore ignores a subscription that has ended', () => {
  expect(restorePurchases(createWallet(), [VIP], VIP.periodEnd).subscription).toBeNull();
});

test('an order that billing does not know after a week is dropped', () => {
  expect(needsRestore(restorePurchases(interruptedWallet, [], NOW + DAY), NOW)).toBe(true);
  expect(needsRestore(restorePurchases(interruptedWallet, [], NOW + 8 * DAY), NOW)).toBe(false);
});

test('billing is asked for a renewal from periodEnd on', () => {
  const wallet = recordPurchase(createWallet(), VIP);
  expect(needsRestore(wallet, VIP.periodEnd - 1)).toBe(false);
  expect(needsRestore(wallet, VIP.periodEnd)).toBe(true);
});

import { millisecondsInHour as HOUR } from 'date-fns/constants';

import { createSubscription, createWallet } from '../../testing/walletFixtures';
import { countUnits } from './balance';
import { deleteRecord, listHistory, listUnlockedParcelIds, MAX_HISTORY_LENGTH } from './history';
import { isUnlocked, unlockFromAlert, unlockParcel } from './unlocking';

const START = Date.UTC(2027, 0, 10, 12);
const RESULT = { oldParcelId: 'baklali-142-7', destination: 'Result' };
const SCENE = { ...RESULT, destination: 'Scene' };
const VIP_WALLET = createWallet({ subscription: createSubscription('vip', START) });

function openParcel(wallet, target, elapsedMs = 0) {
  const request = { asksFirst: false, zoning: null, ...target };
  const id = `query-${wallet.queryCount}`;
  return unlockParcel(wallet, request, { id, now: START + elapsedMs });
}

function openParcels(wallet, count, elapsedMs = 0) {
  return Array.from({ length: count }, (_, index) => `boyalik-1-${index + 1}`).reduce(
    (current, oldParcelId) => openParcel(current, { ...RESULT, oldParcelId }, elapsedMs),
    wallet,
  );
}

describe('charging', () => {
  test('a new install has three free queries', () => {
    const wallet = openParcels(createWallet(), 4);
    expect(wallet.freeLeft).toBe(0);
    expect(wallet.records).toHaveLength(3);
  });

  test('draws on the allowance, then free queries, then credits', () => {
    const subscription = createSubscription('starter', START);
    const usageByPeriodEnd = { [subscription.periodEnd]: 29 };
    const wallet = createWallet({ subscription, usageByPeriodEnd, freeLeft: 1, credits: 1 });
    const sources = openParcels(wallet, 3).queue.map((entry) => entry.source);
    expect(sources).toEqual(['subscription', 'free', 'credit']);
  });

  test.each([
    ['starter', 30],
    ['professional', 100],
  ])('%s allows %i queries a period', (tier, expectedCount) => {
    const wallet = createWallet({ freeLeft: 0, subscription: createSubscription(tier, START) });
    expect(openParcels(wallet, 101).records).toHaveLength(expectedCount);
  });

  test('a subscription charge names its period', () => {
    const subscription = createSubscription('starter', START);
    const [charge] = openParcel(createWallet({ subscription }), RESULT).queue;
    expect(charge.periodEnd).toBe(subscription.periodEnd);
  });

  test('spends surplus credits, then retained ones, before any charge is queued', () => {
    const wallet = createWallet({ freeLeft: 0, credits: 1, surplusCredits: 1, retainedCredits: 1 });
    expect(openParcels(wallet, 1)).toMatchObject({ surplusCredits: 0, retainedCredits: 1 });
    expect(openParcels(wallet, 2)).toMatchObject({ retainedCredits: 0, credits: 1, queue: [] });
  });

  test('a request that asks first spends nothing', () => {
    const wallet = createWallet();
    expect(openParcel(wallet, { ...RESULT, asksFirst: true })).toBe(wallet);
  });

  test.each([RESULT, SCENE])('a VIP opens $destination without a counter changing', (target) => {
    expect(openParcel(VIP_WALLET, { ...target, asksFirst: true })).toMatchObject({
      freeLeft: 3,
      queue: [],
      records: [{ charged: false, source: 'subscription' }],
    });
  });
});

describe('windows', () => {
  const paidWallet = openParcel(createWallet(), RESULT);

  test('reopening is free until the last millisecond of 24 hours', () => {
    expect(openParcel(paidWallet, RESULT, 24 * HOUR - 1).freeLeft).toBe(2);
    expect(openParcel(paidWallet, RESULT, 24 * HOUR).freeLeft).toBe(1);
  });

  test('reopening does not extend the window', () => {
    const wallet = openParcel(paidWallet, RESULT, 23 * HOUR);
    expect(isUnlocked(wallet, RESULT, START + 25 * HOUR)).toBe(false);
  });

  test('3D is free inside the window, and for 24 hours from its first open', () => {
    const wallet = openParcel(openParcel(paidWallet, SCENE, 20 * HOUR), SCENE, 44 * HOUR - 1);
    expect(wallet.freeLeft).toBe(2);
    expect(isUnlocked(wallet, SCENE, START + 44 * HOUR)).toBe(false);
  });

  test('the 3D window does not unlock Result', () => {
    const wallet = openParcel(paidWallet, SCENE, 20 * HOUR);
    expect(isUnlocked(wallet, RESULT, START + 30 * HOUR)).toBe(false);
  });

  test('3D outside the window costs one unit, which unlocks Result too', () => {
    const wallet = openParcel(paidWallet, SCENE, 30 * HOUR);
    expect(wallet.freeLeft).toBe(1);
    expect(isUnlocked(wallet, RESULT, START + 31 * HOUR)).toBe(true);
  });

  test('a record dated in the future unlocks nothing', () => {
    expect(isUnlocked(paidWallet, RESULT, START - 1)).toBe(false);
  });

  test('a clock set back neither loses nor returns a unit', () => {
    expect(countUnits(paidWallet, START - 1000 * HOUR)).toBe(2);
  });
});

describe('alerts', () => {
  const openAlert = (wallet, planVersion, elapsedMs = 0) =>
    unlockFromAlert(wallet, { ...RESULT, planVersion }, { id: 'alert', now: START + elapsedMs });
  const alertedWallet = openAlert(createWallet({ freeLeft: 0 }), '2027.2');

  test('an alert unlocks its parcel without a charge', () => {
    expect(isUnlocked(alertedWallet, RESULT, START)).toBe(true);
    expect(alertedWallet).toMatchObject({ queue: [], records: [{ charged: false }] });
  });

  test('the same alert is free only once', () => {
    expect(openAlert(alertedWallet, '2027.2', 48 * HOUR)).toBe(alertedWallet);
  });

  test('an alert for another plan version is free again', () => {
    const wallet = openAlert(alertedWallet, '2027.3', 48 * HOUR);
    expect(isUnlocked(wallet, RESULT, START + 48 * HOUR)).toBe(true);
  });
});

describe('history', () => {
  const paidWallet = openParcel(createWallet(), RESULT);
  const deletedWallet = deleteRecord(paidWallet, RESULT.oldParcelId, START);

  test('lists each parcel once, the most recently opened first', () => {
    const wallet = openParcel(openParcels(paidWallet, 1), RESULT);
    const parcelIds = listHistory(wallet).map((record) => record.oldParcelId);
    expect(parcelIds).toEqual(['baklali-142-7', 'boyalik-1-1']);
  });

  test('deleting an entry does not end its window', () => {
    expect(listHistory(deletedWallet)).toEqual([]);
    expect(openParcel(deletedWallet, RESULT, HOUR).freeLeft).toBe(2);
  });

  test('a deleted entry is erased once its window has ended', () => {
    expect(openParcels(deletedWallet, 1, 24 * HOUR).records).toHaveLength(1);
  });

  test('the length limit drops only entries whose window has ended', () => {
    const fullWallet = openParcels(VIP_WALLET, MAX_HISTORY_LENGTH + 5);
    expect(fullWallet.records).toHaveLength(MAX_HISTORY_LENGTH + 5);
    expect(openParcel(fullWallet, RESULT, 24 * HOUR).records).toHaveLength(MAX_HISTORY_LENGTH);
  });

  test('the unlocked parcels exclude those whose window has ended', () => {
    const wallet = openParcels(paidWallet, 1, 20 * HOUR);
    expect(listUnlockedParcelIds(wallet, START + 30 * HOUR)).toEqual(['boyalik-1-1']);
  });

  test('the unlocked parcels of a VIP are the whole history', () => {
    const wallet = openParcel(VIP_WALLET, RESULT);
    expect(listUnlockedParcelIds(wallet, START + 100 * HOUR)).toEqual(['baklali-142-7']);
  });
});

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import { createPurchase, createWallet } from '../../testing/walletFixtures';
import { countCredits, countUnits } from './balance';
import { deleteRecord } from './history';
import { FREE_QUERY_COUNT, PACK_CREDITS, PRODUCT_IDS } from './products';
import { recordPurchase, restorePurchases } from './purchases';
import { isUnlocked, unlockFromAlert, unlockParcel } from './unlocking';
import { walletSchema } from './wallet';

const START = Date.UTC(2027, 0, 10);

const parcelId = fc.integer({ min: 1, max: 12 }).map((parcel) => `baklali-1-${parcel}`);
const request = fc.record({
  oldParcelId: parcelId,
  destination: fc.constantFrom('Result', 'Scene'),
  asksFirst: fc.boolean(),
  zoning: fc.constant(null),
});
const action = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constant('open'), request }) },
  fc.record({ type: fc.constant('purchase'), productId: fc.constantFrom(...PRODUCT_IDS) }),
  fc.record({ type: fc.constantFrom('delete', 'alert', 'restore'), oldParcelId: parcelId }),
);
/** The clock moves in both directions, by hours or by weeks. */
const clockChangeMs = fc.oneof(
  { weight: 9, arbitrary: fc.integer({ min: -5, max: 15 }).map((n) => n * millisecondsInHour) },
  fc.integer({ min: -40, max: 40 }).map((dayCount) => dayCount * millisecondsInDay),
);
const steps = fc.array(fc.record({ action, clockChangeMs }), { maxLength: 80, size: 'max' });

function applyAction({ wallet, purchases }, action, { id, now }) {
  switch (action.type) {
    case 'open':
      return { purchases, wallet: unlockParcel(wallet, action.request, { id, now }) };
    case 'purchase': {
      const purchase = createPurchase(action.productId, id, now);
      return { purchases: [...purchases, purchase], wallet: recordPurchase(wallet, purchase) };
    }
    case 'restore':
      return { purchases, wallet: restorePurchases(wallet, purchases, now) };
    case 'delete':
      return { purchases, wallet: deleteRecord(wallet, action.oldParcelId, now) };
    default: {
      const alert = { oldParcelId: action.oldParcelId, planVersion: '2' };
      return { purchases, wallet: unlockFromAlert(wallet, alert, { id, now }) };
    }
  }
}

/** Any wallet that a signed-out device can reach, with its purchases and its current time. */
const deviceState = steps.map((history) =>
  history.reduce(
    (state, { action, clockChangeMs }, index) => {
      const now = state.now + clockChangeMs;
      return { ...applyAction(state, action, { id: `entry-${index}`, now }), now };
    },
    { wallet: createWallet(), purchases: [], now: START },
  ),
);

function checkProperty(predicate) {
  fc.assert(fc.property(deviceState, request, predicate), { seed: 1, numRuns: 200 });
}

const countCharges = (wallet, source) =>
  wallet.queue.filter((entry) => entry.source === source).length;

test('every purchased credit is either left or queued as a charge', () => {
  checkProperty(({ wallet, purchases }) => {
    const purchasedCount = purchases.reduce(
      (sum, purchase) => sum + (PACK_CREDITS[purchase.productId] ?? 0),
      0,
    );
    expect(countCredits(wallet) + countCharges(wallet, 'credit')).toBe(purchasedCount);
  });
});

test('every free query is either left or queued as a charge', () => {
  checkProperty(({ wallet }) => {
    expect(wallet.freeLeft + countCharges(wallet, 'free')).toBe(FREE_QUERY_COUNT);
  });
});

test('every subscription charge stays counted in its period', () => {
  checkProperty(({ wallet }) => {
    const usedCount = Object.values(wallet.usageByPeriodEnd).reduce((sum, used) => sum + used, 0);
    expect(usedCount).toBe(countCharges(wallet, 'subscription'));
  });
});

test('opening costs one unit if it unlocks the parcel, and nothing otherwise', () => {
  checkProperty(({ wallet, now }, request) => {
    const opened = unlockParcel(wallet, request, { id: 'last', now });
    const hasUnlocked = !isUnlocked(wallet, request, now) && isUnlocked(opened, request, now);
    expect(countUnits(opened, now)).toBe(countUnits(wallet, now) - Number(hasUnlocked));
  });
});

test('a deliberate request opens whenever a unit remains', () => {
  checkProperty(({ wallet, now }, request) => {
    fc.pre(countUnits(wallet, now) > 0);
    const opened = unlockParcel(wallet, { ...request, asksFirst: false }, { id: 'last', now });
    expect(isUnlocked(opened, request, now)).toBe(true);
  });
});

test('a request that asks first never queues a charge', () => {
  checkProperty(({ wallet, now }, request) => {
    const opened = unlockParcel(wallet, { ...request, asksFirst: true }, { id: 'last', now });
    expect(opened.queue).toBe(wallet.queue);
  });
});

test('repeating a request changes nothing', () => {
  checkProperty(({ wallet, now }, request) => {
    const opened = unlockParcel(wallet, request, { id: 'first', now });
    expect(unlockParcel(opened, request, { id: 'second', now })).toEqual(opened);
  });
});

test('every reachable wallet survives storage', () => {
  checkProperty(({ wallet }) => {
    expect(walletSchema.parse(JSON.parse(JSON.stringify(wallet)))).toEqual(wallet);
  });
});

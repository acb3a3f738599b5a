import { createPurchase, createSubscription, createWallet } from '../../testing/walletFixtures';
import { spendUnit } from './balance';
import { recordPurchase } from './purchases';
import { addUtcMonth, getCurrentPeriod, selectLaterSubscription } from './subscription';

const JANUARY = Date.UTC(2027, 0, 10);
const FEBRUARY = Date.UTC(2027, 1, 10);
const MARCH = Date.UTC(2027, 2, 10);

const wallet = createWallet({
  subscription: createSubscription('starter', JANUARY),
  usageByPeriodEnd: { [FEBRUARY]: 30 },
});
const rolledOverWallet = spendUnit(wallet, { id: 'charge', source: 'subscription', at: FEBRUARY });

test.each([
  ['2027-01-10T23:30Z', '2027-02-10T23:30Z'],
  ['2027-01-31T08:00Z', '2027-02-28T08:00Z'],
  ['2028-01-31T08:00Z', '2028-02-29T08:00Z'],
  ['2027-12-31T08:00Z', '2028-01-31T08:00Z'],
])('a month after %s is %s', (start, expected) => {
  expect(addUtcMonth(Date.parse(start))).toBe(Date.parse(expected));
});

test('usage resets at periodEnd, and the period advances one month', () => {
  expect(getCurrentPeriod(wallet, FEBRUARY - 1).remainingCount).toBe(0);
  expect(getCurrentPeriod(wallet, FEBRUARY)).toMatchObject({
    remainingCount: 30,
    periodEnd: MARCH,
    isProvisional: true,
  });
});

test('the tier ends after one unconfirmed period', () => {
  expect(getCurrentPeriod(rolledOverWallet, MARCH)).toBeNull();
});

test('a renewal confirms the provisional period and keeps its usage', () => {
  const renewedWallet = recordPurchase(rolledOverWallet, createPurchase('starter', 'r', FEBRUARY));
  expect(getCurrentPeriod(renewedWallet, FEBRUARY)).toMatchObject({
    periodUsed: 1,
    isProvisional: false,
  });
});

test('a clock set back across periodEnd does not refill the earlier period', () => {
  expect(getCurrentPeriod(rolledOverWallet, JANUARY).remainingCount).toBe(0);
});

test('the later periodEnd wins over the later purchase', () => {
  const longer = { tier: 'starter', periodEnd: MARCH, purchasedAt: JANUARY };
  const newer = { tier: 'vip', periodEnd: MARCH - 1, purchasedAt: FEBRUARY };
  expect(selectLaterSubscription(longer, newer)).toBe(longer);
});

test('with the same periodEnd, the later purchase wins', () => {
  const original = { tier: 'starter', periodEnd: MARCH, purchasedAt: JANUARY };
  const upgrade = { tier: 'vip', periodEnd: MARCH, purchasedAt: FEBRUARY };
  expect(selectLaterSubscription(original, upgrade)).toBe(upgrade);
});

import { createPurchase, createWallet } from '../../testing/walletFixtures';
import { bindAccount, forgetAccount, releaseAccount } from './accounts';
import { countCredits } from './balance';
import { recordPurchase } from './purchases';
import { isVip } from './subscription';

const NOW = Date.UTC(2027, 0, 10);
const signedOutWallet = [
  createPurchase('credits_5', 'pack', NOW),
  createPurchase('vip', 'vip', NOW),
].reduce(recordPurchase, createWallet({ freeLeft: 1 }));
const signedInWallet = { ...bindAccount(signedOutWallet, 'first'), surplusCredits: 2 };

test('sign-in binds the signed-out queue to the account', () => {
  expect(signedInWallet).toMatchObject({ accountId: 'first', queue: signedOutWallet.queue });
});

test('binding the same account again changes nothing', () => {
  expect(bindAccount(signedInWallet, 'first')).toBe(signedInWallet);
});

test.each([
  ['sign-out', releaseAccount(signedInWallet)],
  ['sign-in to another account', bindAccount(signedInWallet, 'second')],
])("%s removes the account's credits, surplus, tier and queue", (_, wallet) => {
  expect(countCredits(wallet)).toBe(0);
  expect(wallet).toMatchObject({ subscription: null, queue: [], freeLeft: 1 });
});

test("queued entries wait for their account's next sign-in", () => {
  const wallet = bindAccount(bindAccount(signedInWallet, 'second'), 'first');
  expect(wallet.queue).toEqual(signedInWallet.queue);
});

test('sign-out without an account keeps signed-out purchases', () => {
  expect(releaseAccount(signedOutWallet)).toBe(signedOutWallet);
});

test("a deleted account's credits and tier outlast later accounts", () => {
  const wallet = releaseAccount(bindAccount(forgetAccount(signedInWallet), 'second'));
  expect(countCredits(wallet)).toBe(7);
  expect(isVip(wallet, NOW)).toBe(true);
});

test("a deleted account's queue is not sent to the next account", () => {
  expect(bindAccount(forgetAccount(signedInWallet), 'second').queue).toEqual([]);
});

import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { createFakePurchase } from '../../dev/fakeBilling';
import { countCredits } from '../domain/wallet/balance';
import { recordPurchase } from '../domain/wallet/purchases';
import { getCurrentPeriod } from '../domain/wallet/subscription';
import { sendWalletEntries, SYNC_BATCH_SIZE } from '../services/walletSync';
import { setUpStandInServer } from '../testing/standInServer';
import { createWallet } from '../testing/walletFixtures';
import { createAuthStore } from './authStore';
import { createWalletStore } from './walletStore';
import { createWalletSynchronizer } from './walletSynchronizer';

const server = setUpStandInServer();

const createSession = (email = 'buyer@example.com') =>
  server.send('POST', '/dev/sign-in', { email });

/** A phone with no free queries by default. It syncs only when the test calls `sync`. */
function createDevice(overrides = { freeLeft: 0 }) {
  const walletStore = createWalletStore();
  walletStore.setState({ wallet: createWallet(overrides) });
  const authStore = createAuthStore({ services: server.createServices(), wallet: walletStore });
  const { update, unlockParcel } = walletStore.getState();
  const { signIn, signOut, deleteAccount, callApi } = authStore.getState();
  const getWallet = () => walletStore.getState().wallet;
  const sync = createWalletSynchronizer(walletStore, authStore);
  const addPurchase = (purchase) => update((wallet) => recordPurchase(wallet, purchase));
  return {
    getWallet,
    sync,
    signOut,
    deleteAccount,
    addPurchase,
    countCredits: () => countCredits(getWallet()),
    buy: (productId, at) => addPurchase(createFakePurchase(productId, at)),
    query: () => unlockParcel({ oldParcelId: randomUUID(), destination: 'Result', zoning: null }),
    signIn: async (email) => signIn(await createSession(email)).then(sync),
    readAccount: () => callApi((client) => client.GET('/wallet')),
    sendWithoutReply: () => sendWalletEntries(callApi, getWallet().queue),
    /** Runs `action` after the server has answered the next call, before the device sees it. */
    runDuringNextCall(action) {
      authStore.setState({
        async callApi(request) {
          authStore.setState({ callApi });
          const reply = await callApi(request);
          await action();
          return reply;
        },
      });
    },
  };
}

/** Returns two signed-in devices of one account that has bought `productId`. */
async function createDevicePair(productId) {
  const devices = [createDevice(), createDevice()];
  await devices[0].buy(productId);
  for (const device of devices) await device.signIn();
  return devices;
}

describe('one device', () => {
  test('sign-in sends what was bought and spent while signed out', async () => {
    const device = createDevice();
    await device.buy('credits_5');
    await device.query();
    await device.signIn();
    expect(device.getWallet()).toMatchObject({ credits: 4, surplusCredits: 0, queue: [] });
    expect((await device.readAccount()).credits).toBe(4);
  });

  test('a charge made while a sync is in flight is kept', async () => {
    const [device] = await createDevicePair('credits_5');
    await device.query();
    device.runDuringNextCall(device.query);
    await device.sync();
    expect(device.getWallet()).toMatchObject({ credits: 3, queue: [{ source: 'credit' }] });
    await device.sync();
    expect((await device.readAccount()).credits).toBe(3);
  });

  test('a failed sync keeps the queue for the next one', async () => {
    const [device] = await createDevicePair('credits_5');
    await device.query();
    await server.setFaults({ status: 503 });
    await device.sync();
    await server.setFaults({});
    await device.sync();
    expect((await device.readAccount()).credits).toBe(4);
  });

  test('a 401 keeps the cached wallet and its queue', async () => {
    const [device] = await createDevicePair('credits_5');
    await device.query();
    await server.setFaults({ status: 401 });
    await device.sync();
    expect(device.getWallet()).toMatchObject({ credits: 4, queue: [{ source: 'credit' }] });
  });

  test('a queue longer than one batch is sent completely', async () => {
    const device = createDevice();
    for (let index = 0; index <= SYNC_BATCH_SIZE; index += 1) await device.buy('credits_5');
    await device.signIn();
    expect((await device.readAccount()).credits).toBe(5 * (SYNC_BATCH_SIZE + 1));
  });

  test('an unverified purchase stays queued and usable, and reaches no account', async () => {
    const device = createDevice();
    await device.addPurchase({ ...createFakePurchase('credits_5'), receipt: 'unknown' });
    await device.query();
    await device.signIn();
    expect(device.getWallet()).toMatchObject({ credits: 4, queue: [{}, {}] });
    expect((await device.readAccount()).credits).toBe(0);
  });

  test('a reply that arrives after sign-out is ignored', async () => {
    const [device] = await createDevicePair('credits_5');
    device.runDuringNextCall(device.signOut);
    await device.sync();
    expect(device.countCredits()).toBe(0);
  });

  test("another account never receives the first one's queue", async () => {
    const [device] = await createDevicePair('credits_5');
    await device.buy('credits_20');
    await device.signIn('other@example.com');
    expect(device.countCredits()).toBe(0);
    await device.signIn();
    expect(device.countCredits()).toBe(25);
  });

  test("a deleted account's credits stay on the device, outside the next account", async () => {
    const [device] = await createDevicePair('credits_5');
    await device.deleteAccount();
    await device.signIn('other@example.com');
    expect(device.countCredits()).toBe(5);
    expect((await device.readAccount()).credits).toBe(0);
  });
});

describe('two devices', () => {
  test('a purchase made after another device deleted the account reaches the next account', async () => {
    const [first, second] = await createDevicePair('credits_5');
    await first.deleteAccount();
    await second.sync();
    await second.buy('credits_20');
    await second.signIn();
    expect(second.countCredits()).toBe(25);
    expect((await second.readAccount()).credits).toBe(20);
  });

  test('credits survive sign-in on a second device', async () => {
    const [, second] = await createDevicePair('credits_20');
    expect(second.countCredits()).toBe(20);
  });

  test("with nothing queued, a device takes the account's lower balance", async () => {
    const [first, second] = await createDevicePair('credits_5');
    await first.query();
    await first.sync();
    await second.sync();
    expect(second.countCredits()).toBe(4);
  });

  test('a conflict keeps the larger balance on the device, and not in the account', async () => {
    const [first, second] = await createDevicePair('credits_5');
    await Promise.all([first.query(), first.query(), second.query()]);
    await first.sync();
    await second.sync();
    expect(second.getWallet()).toMatchObject({ credits: 2, surplusCredits: 2 });
    expect((await second.readAccount()).credits).toBe(2);
  });

  test('a conflict keeps the later periodEnd', async () => {
    const [first, second] = await createDevicePair('professional');
    await second.buy('starter', Date.now() - 60_000);
    await second.sync();
    expect(second.getWallet().subscription).toEqual(first.getWallet().subscription);
  });

  test("the period's usage counts the charges of both devices", async () => {
    const [first, second] = await createDevicePair('starter');
    await Promise.all([first.query(), first.query(), second.query()]);
    await first.sync();
    await second.sync();
    expect(getCurrentPeriod(second.getWallet(), Date.now()).periodUsed).toBe(3);
  });

  test('the smaller number of free queries wins', async () => {
    const [first, second] = [createDevice({ freeLeft: 3 }), createDevice({ freeLeft: 3 })];
    await first.query();
    await first.signIn();
    await second.signIn();
    expect(second.getWallet().freeLeft).toBe(2);
  });

  test('a purchase counts for one account only', async () => {
    const purchase = createFakePurchase('credits_5');
    const [first, second] = [createDevice(), createDevice()];
    await Promise.all([first.addPurchase(purchase), second.addPurchase(purchase)]);
    await second.query();
    await first.signIn();
    await second.signIn('other@example.com');
    expect(second.getWallet()).toMatchObject({ credits: 0, surplusCredits: 0, queue: [] });
  });
});

describe('any sequence of purchases, queries, syncs and lost replies', () => {
  const actionName = fc.constantFrom('buy', 'query', 'query', 'query', 'sync', 'sendWithoutReply');

  /** Runs random actions on the devices of a new account, syncs them, and calls `checkOutcome`. */
  function checkSequences(deviceCount, checkOutcome) {
    const steps = fc.array(fc.tuple(fc.nat(deviceCount - 1), actionName), { minLength: 20 });
    const property = fc.asyncProperty(steps, async (actions) => {
      const email = `${randomUUID()}@example.com`;
      const devices = Array.from({ length: deviceCount }, () => createDevice());
      for (const device of devices) await device.signIn(email);
      for (const [index, name] of actions) {
        await (name === 'buy' ? devices[index].buy('credits_5') : devices[index][name]());
      }
      for (const device of [...devices, ...devices]) await device.sync();
      const purchasedCount = 5 * actions.filter(([, name]) => name === 'buy').length;
      const { credits: accountCredits } = await devices[0].readAccount();
      const wallets = devices.map((device) => device.getWallet());
      checkOutcome({ wallets, accountCredits, purchasedCount });
    });
    return fc.assert(property, { seed: 1, numRuns: 10 });
  }

  test('one device neither loses nor duplicates a credit', () =>
    checkSequences(1, ({ wallets: [wallet], accountCredits, purchasedCount }) => {
      expect(countCredits(wallet)).toBe(purchasedCount - wallet.queryCount);
      expect(accountCredits).toBe(countCredits(wallet));
    }));

  test('two devices converge, and neither gets more than was bought', () =>
    checkSequences(2, ({ wallets, accountCredits, purchasedCount }) => {
      for (const wallet of wallets) {
        expect(wallet).toMatchObject({ credits: accountCredits, queue: [] });
        expect(wallet.queryCount + countCredits(wallet)).toBeLessThanOrEqual(purchasedCount);
      }
    }));
});

import { useNetInfo } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { openURL } from 'expo-linking';

import { unavailableBilling } from '../services/unavailableBilling';
import { createTestBilling } from '../testing/billing';
import { pressButton, renderApp, selectTab } from '../testing/renderApp';
import { createSubscription, readWallet, seedWallet } from '../testing/wallet';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const LARGE_PACK = 'Buy 40 credits for ₺1,400';

afterEach(() => useNetInfo.mockReturnValue({ isConnected: true }));

async function openStore(billing = createTestBilling()) {
  const app = await renderApp({ services: { billing } });
  await selectTab('Store');
  return app;
}

test('the credit pill opens Store, with the prices that billing lists', async () => {
  const listProducts = async () => [{ id: 'credits_20', price: 19.99, currency: 'EUR' }];
  await renderApp({ services: { billing: { ...unavailableBilling, listProducts } } });
  await pressButton('3 free queries');

  expect(await screen.findByRole('button', { name: 'Buy 20 credits for €19.99' })).toBeEnabled();
});

test('a signed-out purchase adds the credits and suggests signing in', async () => {
  const { services } = await openStore();
  await pressButton(LARGE_PACK);

  expect(await screen.findByText('43 queries left')).toBeOnTheScreen();
  expect(screen.getByText(/^Sign in to keep your purchases/)).toBeOnTheScreen();
  expect(services.haptics.trigger).toHaveBeenCalledWith('success');
});

test('while a purchase is pending, no other one starts', async () => {
  const billing = { ...createTestBilling(), purchase: jest.fn(() => new Promise(() => {})) };
  await openStore(billing);
  await pressButton(LARGE_PACK);
  await pressButton(LARGE_PACK);

  expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Buy 5 credits/ })).toBeDisabled();
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['failed', /^The purchase did not go through/],
])('a %s purchase says so and keeps the balance', async (outcome, expectedMessage) => {
  await openStore(createTestBilling(outcome));
  await pressButton(LARGE_PACK);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('3 free queries')).toBeOnTheScreen();
});

test('a subscription shows its terms before the purchase, and its usage after it', async () => {
  await openStore();
  await pressButton(/Professional/);
  expect(screen.getByText(/^A subscription lasts one month/)).toBeOnTheScreen();
  await pressButton('Subscribe');

  expect(await screen.findByText('0 of 100 used this month')).toBeOnTheScreen();
  expect(screen.getByText('CURRENT')).toBeOnTheScreen();
});

test('Restore brings back a subscription, and no pack of an earlier install', async () => {
  const billing = createTestBilling();
  await billing.purchase('vip');
  await billing.purchase('credits_5');
  await openStore(billing);
  await pressButton('Restore purchases');

  expect(await screen.findByText('VIP · Unlimited')).toBeOnTheScreen();
  expect((await readWallet()).credits).toBe(0);
});

test('a period without a confirmed renewal says when the plan ends', async () => {
  const purchasedAt = Date.now() - 40 * millisecondsInDay;
  await seedWallet({ subscription: createSubscription('starter', purchasedAt) });
  await openStore();

  expect(await screen.findByText(/^The renewal is not confirmed yet/)).toBeOnTheScreen();
});

test('offline, Store needs a connection and offers nothing', async () => {
  useNetInfo.mockReturnValue({ isConnected: false });
  await openStore();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: LARGE_PACK })).toBeNull();
});

test('Retry lists the products once billing is reachable', async () => {
  const billing = createTestBilling('unreachable');
  await openStore(billing);
  await screen.findByText('Needs connection');
  await billing.writeSettings({ delayMs: 0, outcome: 'success' });
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: LARGE_PACK })).toBeOnTheScreen();
});

test('the production billing says that purchases are not available yet', async () => {
  await openStore(unavailableBilling);

  expect(await screen.findByText('Purchases are not available yet')).toBeOnTheScreen();
});

test('Terms opens the page in the language of the app', async () => {
  await openStore(unavailableBilling);
  fireEvent.press(await screen.findByRole('link', { name: 'Terms' }));

  expect(openURL).toHaveBeenCalledWith('https://pafta.example/terms?lang=en');
});

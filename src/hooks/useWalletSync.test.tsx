import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createFakePurchase } from '../../dev/fakeBilling';
import { createTestBilling } from '../testing/billing';
import { openResult, renderApp } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';
import { createSubscription, seedWallet } from '../testing/wallet';

const server = setUpStandInServer();

async function renderSignedInApp() {
  const session = await server.createSession();
  const { stores } = await renderApp({ services: server.createServices(session) });
  return { session, stores };
}

function buyOnAnotherDevice({ token }) {
  const { id, productId, receipt } = createFakePurchase('credits_20');
  const entries = [{ kind: 'purchase', id, productId, receipt, at: new Date() }];
  return server.send('PUT', '/wallet', { entries }, token);
}

async function waitForEmptyQueue(stores) {
  await waitFor(() => expect(stores.wallet.getState().wallet.queue).toEqual([]));
}

const readAccount = ({ token }) => server.send('GET', '/wallet', undefined, token);

test("sign-in brings the account's credits", async () => {
  const session = await server.createSession();
  await buyOnAnotherDevice(session);
  const { stores } = await renderApp({ services: server.createServices() });
  await act(() => stores.auth.getState().signIn(session));

  expect(await screen.findByText('23 queries left')).toBeOnTheScreen();
});

test('a charge is sent as soon as it is made', async () => {
  const { session, stores } = await renderSignedInApp();
  await openResult('Baklalı', '142', '7');
  await waitForEmptyQueue(stores);

  expect((await readAccount(session)).freeLeft).toBe(2);
});

test('a charge made offline is sent on reconnection', async () => {
  const { session, stores } = await renderSignedInApp();
  server.setReachable(false);
  act(() => onlineManager.setOnline(false));
  await openResult('Baklalı', '142', '7');
  expect(stores.wallet.getState().wallet.queue).toHaveLength(1);
  server.setReachable(true);
  act(() => onlineManager.setOnline(true));
  await waitForEmptyQueue(stores);

  expect((await readAccount(session)).freeLeft).toBe(2);
});

test('a return to the foreground brings a purchase from another device', async () => {
  const { session } = await renderSignedInApp();
  act(() => focusManager.setFocused(false));
  await act(() => buyOnAnotherDevice(session));
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('23 queries left')).toBeOnTheScreen();
});

test('a renewal that billing confirms at launch continues an ended subscription', async () => {
  const purchasedAt = Date.now() - 90 * millisecondsInDay;
  await seedWallet({ subscription: createSubscription('vip', purchasedAt) });
  await createTestBilling().purchase('vip');
  await renderApp();

  expect(await screen.findByText('VIP · Unlimited')).toBeOnTheScreen();
});

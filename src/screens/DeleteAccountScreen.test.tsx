import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp, selectTab } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';

const server = setUpStandInServer();

async function openAccount() {
  const session = await server.createSession();
  await renderApp({ services: server.createServices(session) });
  await selectTab('Account');
  return { getAccount: () => server.send('GET', '/account', undefined, session.token) };
}

async function openConfirmation() {
  const account = await openAccount();
  await pressButton(/Delete account/);
  await pressButton('Delete my account');
  return account;
}

test('deletes the account after the second step', async () => {
  const { getAccount } = await openConfirmation();

  await pressButton('Delete permanently');

  await screen.findByText('Your account has been deleted.');
  expect(await screen.findByText('Keep your credits safe')).toBeOnTheScreen();
  await waitFor(() => expect(getAccount()).rejects.toThrow('401'));
});

test('keeps the account if the second step is cancelled', async () => {
  const { getAccount } = await openConfirmation();

  await pressButton('Cancel');

  await expect(getAccount()).resolves.toMatchObject({ email: 'buyer@example.com' });
});

test('needs a connection to delete, and deletes on Retry', async () => {
  await openConfirmation();
  server.setReachable(false);
  await pressButton('Delete permanently');
  await screen.findByText('Needs connection');

  server.setReachable(true);
  await pressButton('Retry');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  const { getAccount } = await openAccount();

  await pressButton(/Sign out/);
  await pressButton('Yes, sign out');

  await screen.findByText('You are signed out.');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(getAccount()).rejects.toThrow('401'));
});

import { screen } from '@testing-library/react-native';

import { fillField, requestCode } from '../testing/onlineFlows';
import { pressButton, renderApp, selectTab } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';

const server = setUpStandInServer();

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function openSignIn() {
  const app = await renderApp({ services: server.createServices() });
  await selectTab('Account');
  await pressButton('Sign in');
  return app;
}

async function enterWrongCode(code, expectedMessage = /That code is wrong/) {
  await fillField('Six-digit code', getWrongCode(code));
  await screen.findByText(expectedMessage);
}

test('signs in to the same account however the address is typed', async () => {
  const { accountId } = await server.createSession('user@example.com');
  const { stores } = await openSignIn();

  const { code } = await requestCode(server, ' User@Example.com ');
  await fillField('Six-digit code', code);

  await screen.findByText('You are signed in.');
  expect(screen.getByRole('heading', { name: 'user@example.com' })).toBeOnTheScreen();
  expect(stores.auth.getState().session.accountId).toBe(accountId);
});

test('accepts the right code in Persian digits after a wrong one', async () => {
  await openSignIn();
  const { code } = await requestCode(server);
  await enterWrongCode(code);

  await fillField(
    'Six-digit code',
    code.replace(/[0-9]/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]),
  );

  expect(await screen.findByText('You are signed in.')).toBeOnTheScreen();
});

test('shows an inline error for a malformed address', async () => {
  await openSignIn();

  await fillField('Email', 'buyer@example');
  await pressButton('Send code');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
});

test('offers a new code at once after too many wrong attempts', async () => {
  await openSignIn();
  const { code } = await requestCode(server);
  expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();
  for (let attempt = 0; attempt < 5; attempt += 1) await enterWrongCode(code);
  await enterWrongCode(code, /Too many wrong attempts/);

  await pressButton('Send a new code');
  await screen.findByRole('button', { name: /New code in/ });
  await fillField('Six-digit code', (await server.readMail('buyer@example.com')).code);

  expect(await screen.findByText('You are signed in.')).toBeOnTheScreen();
});

test('keeps the code while the server is unreachable, and retries with it', async () => {
  await openSignIn();
  const { code } = await requestCode(server);
  server.setReachable(false);
  await fillField('Six-digit code', code);
  await screen.findByText('Needs connection');

  server.setReachable(true);
  await pressButton('Retry');

  expect(await screen.findByText('You are signed in.')).toBeOnTheScreen();
});

test.each([
  [{ status: 429 }, /Too many attempts/],
  [{ status: 503, code: 'mail_unavailable' }, /We cannot send mail right now/],
])('says why no code was sent on %j, and keeps the address', async (faults, expectedMessage) => {
  await openSignIn();
  await server.setFaults(faults);

  await fillField('Email', 'buyer@example.com');
  await pressButton('Send code');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('buyer@example.com');
});

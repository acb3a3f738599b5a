import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, selectTab } from './renderApp';

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function selectOption(name: string) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

/** On the sign-in screen, asks for a code and returns the mail. */
export async function requestCode(server, email = 'buyer@example.com') {
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  return server.readMail(email.trim().toLowerCase());
}

export async function openMyRequests() {
  await selectTab('Account');
  await pressButton(/My requests/);
}

/** Sends a request as another device of `session`'s account would. */
export function createRequest(server, session) {
  const body = {
    id: '7b0c2f64-6d1e-4f0a-9c55-0d6c1b7e2a10',
    purpose: 'build',
    timing: 'now',
    budgetMinTry: 1_000_000,
    budgetMaxTry: 2_000_000,
    sizeMinM2: 300,
    sizeMaxM2: 500,
    name: 'Ayşe Yılmaz',
    phone: '+905321234567',
  };
  return server.send('POST', '/requests', body, session.token);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, requestCode, selectOption } from '../testing/onlineFlows';
import { pressButton, renderApp, selectTab } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';

const server = setUpStandInServer();

const RANGE_ERROR = 'Cannot be less than the minimum.';

async function openForm(session = null) {
  await renderApp({ services: server.createServices(session) });
  await selectTab('Listings');
  await screen.findByText('No listings yet.');
  await act(async () => fireEvent.press(screen.getAllByLabelText('Request land')[0]));
}

async function fillForm() {
  await selectOption('Invest');
  await selectOption('Within 3 months');
  await fillField('Minimum budget (₺)', '1.500.000');
  await fillField('Maximum budget (₺)', '2,000,000');
  await fillField('Minimum size (m²)', '300');
  await fillField('Maximum size (m²)', '٥٠٠');
  await fillField('Name', 'Ayşe Yılmaz');
  await fillField('Phone', '+90 05321234567');
}

async function sendWithLostResponse() {
  const sendRequest = fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    await sendRequest(request);
    throw new TypeError('Network request failed');
  });
  await pressButton('Send request');
  await screen.findByText('Needs connection');
  fetchSpy.mockRestore();
}

async function listRequests(session) {
  return (await server.send('GET', '/requests/mine', undefined, session.token)).items;
}

test('acceptance 09: a reversed budget shows an inline error, and the fixed request is submitted', async () => {
  const session = await server.createSession();
  await openForm(session);
  await fillForm();
  await fillField('Minimum budget (₺)', '3.000.000');

  await pressButton('Send request');
  expect(screen.getByText(RANGE_ERROR)).toBeOnTheScreen();
  expect(await listRequests(session)).toEqual([]);

  await fillField('Minimum budget (₺)', '1.500.000');
  expect(screen.queryByText(RANGE_ERROR)).toBeNull();
  await pressButton('Send request');

  expect(await screen.findByText('SUBMITTED')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'My requests' })).toBeOnTheScreen();
  expect(screen.getByText('Your request has been sent.')).toBeOnTheScreen();
  expect(await listRequests(session)).toMatchObject([
    {
      purpose: 'invest',
      timing: 'within_3_months',
      budgetMinTry: 1_500_000,
      budgetMaxTry: 2_000_000,
      sizeMinM2: 300,
      sizeMaxM2: 500,
      name: 'Ayşe Yılmaz',
      phone: '+905321234567',
    },
  ]);
});

test('marks every field of an empty form', async () => {
  await openForm();

  await pressButton('Send request');

  expect(screen.getAllByText('Choose one.')).toHaveLength(2);
  expect(screen.getAllByText('Enter a number.')).toHaveLength(4);
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter ten digits after +90.')).toBeOnTheScreen();
});

test('echoes a pasted budget formatted', async () => {
  await openForm();
  await fillField('Minimum budget (₺)', '₺1.500.000');

  await act(async () => fireEvent(screen.getByLabelText('Minimum budget (₺)'), 'blur'));

  expect(screen.getByLabelText('Minimum budget (₺)')).toHaveDisplayValue('1,500,000');
});

test('returns to the filled form after sign-in', async () => {
  await openForm();
  await fillForm();
  await pressButton('Send request');

  await fillField('Six-digit code', (await requestCode(server)).code);
  await screen.findByText('You are signed in.');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+90 532 123 45 67');
  expect(screen.getByRole('radio', { name: 'Invest' })).toBeChecked();
});

test('creates one request when the first response is lost', async () => {
  const session = await server.createSession();
  await openForm(session);
  await fillForm();
  await sendWithLostResponse();
  expect(await listRequests(session)).toHaveLength(1);

  await pressButton('Retry');

  await screen.findByText('SUBMITTED');
  expect(await listRequests(session)).toHaveLength(1);
});

test('signs out on a 401 and keeps the form', async () => {
  await openForm(await server.createSession());
  await fillForm();
  await server.setFaults({ status: 401, pathPrefix: '/requests' });

  await pressButton('Send request');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByText(/asked to sign in first/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ayşe Yılmaz');
});

test('asks before leaving an edited form, and keeps it on request', async () => {
  await openForm();
  await fillField('Name', 'Ayşe');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ayşe');
});

test('leaves an edited form once the user discards it', async () => {
  await openForm();
  await fillField('Name', 'Ayşe');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('leaves an untouched form without a question', async () => {
  await openForm();

  await pressButton('Back');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

/** Closes the app as the system does: the storage stays as it is, whatever unmounting writes. */
async function killApp() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmountAsync();
  await AsyncStorage.multiSet(entries);
}

describe('after the system ends the app', () => {
  test('the form opens with what was typed, and still asks before discarding it', async () => {
    await openForm();
    await fillForm();
    await killApp();

    await openForm();

    expect(await screen.findByDisplayValue('Ayşe Yılmaz')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+90 532 123 45 67');
    expect(screen.getByRole('radio', { name: 'Invest' })).toBeChecked();
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('a request whose response was lost is not created twice', async () => {
    const session = await server.createSession();
    await openForm(session);
    await fillForm();
    await sendWithLostResponse();
    await killApp();
    await openForm(session);

    await pressButton('Send request');

    await screen.findByText('SUBMITTED');
    expect(await listRequests(session)).toHaveLength(1);
  });

  test('a discarded form stays empty', async () => {
    await openForm();
    await fillField('Name', 'Ayşe');
    await pressButton('Back');
    await pressButton('Discard');
    await killApp();

    await openForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

import { useNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { INITIAL_WALLET } from '../domain/wallet/wallet';
import { createTestBilling } from '../testing/billing';
import { openResult, pressButton, renderApp, selectTab, submitQuery } from '../testing/renderApp';
import { failNextStorageWrite, readWallet, seedWallet, WALLETS } from '../testing/wallet';

const RESULT_HEADING = 'PLANNED ON THE OLD GROUND';
const SMALL_PACK = 'Buy 5 credits for ₺250';

afterEach(() => useNetInfo.mockReturnValue({ isConnected: true }));

async function openPreview(services = {}) {
  await seedWallet(WALLETS.empty);
  const app = await renderApp({ services });
  await submitQuery('Baklalı', '142', '7');
  await screen.findByText('We found this parcel');
  return app;
}

describe('with free queries', () => {
  test('acceptance 01: an offline query on a fresh install leaves two free queries', async () => {
    useNetInfo.mockReturnValue({ isConnected: false });
    await renderApp({ settings: null });
    await pressButton('Skip');
    await selectTab('Query');
    await openResult('Baklalı', '142', '7');

    expect(screen.getByText(/^Free to reopen until/)).toBeOnTheScreen();
    expect((await readWallet()).freeLeft).toBe(2);
  });

  test('acceptance 03: an unknown parcel leaves the wallet unchanged', async () => {
    await renderApp();
    await submitQuery('Baklalı', '999', '99');

    expect(await screen.findByText('Parcel not found in plan data')).toBeOnTheScreen();
    expect(await readWallet()).toEqual(INITIAL_WALLET);
  });

  test('a double tap on Query charges once and opens one Result', async () => {
    await renderApp();
    fireEvent.changeText(screen.getByLabelText('Block'), '142/7');
    const queryButton = screen.getByRole('button', { name: 'Query' });
    await act(async () => [1, 2].forEach(() => fireEvent.press(queryButton)));
    await screen.findByText(RESULT_HEADING);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: '2 free queries' })).toBeOnTheScreen();
  });

  test('a failed storage write shows an error and opens nothing', async () => {
    const { stores } = await renderApp();
    fireEvent.changeText(screen.getByLabelText('Block'), '142/7');
    failNextStorageWrite();
    await pressButton('Query');

    expect(await screen.findByText(/you were not charged/)).toBeOnTheScreen();
    expect(screen.queryByText(RESULT_HEADING)).toBeNull();
    expect(stores.wallet.getState().wallet).toEqual(INITIAL_WALLET);
  });
});

describe('with no units', () => {
  test('acceptance 02: buying 5 credits from Preview opens the result and leaves 4', async () => {
    await openPreview();
    expect(screen.getByTestId('blur-view')).toBeOnTheScreen();
    await pressButton('Continue');
    await pressButton(SMALL_PACK);

    expect(await screen.findByText(RESULT_HEADING)).toBeOnTheScreen();
    expect((await readWallet()).credits).toBe(4);
    await pressButton('Back');
    expect(screen.getByRole('button', { name: '4 credits' })).toBeOnTheScreen();
  });

  test('Preview holds no zoning value, even in hidden views', async () => {
    await openPreview();
    expect(screen.getByLabelText('Deed area 3,640 m²')).toBeOnTheScreen();
    const paidValue = /tourism|2,002|1\.50|18\.5|article 18/i;
    expect(screen.queryByText(paidValue, { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByLabelText(paidValue, { includeHiddenElements: true })).toBeNull();
  });

  test('the blur is unmounted while another screen covers Preview', async () => {
    await openPreview();
    await pressButton('Continue');
    await screen.findByRole('button', { name: SMALL_PACK });
    expect(screen.queryByTestId('blur-view', { includeHiddenElements: true })).toBeNull();
  });

  test('a purchase that finishes after the user went back spends nothing', async () => {
    const billing = createTestBilling();
    const payment = await billing.purchase('credits_5');
    let finishPayment;
    billing.purchase = () => new Promise((resolve) => (finishPayment = () => resolve(payment)));
    await openPreview({ billing });
    await pressButton('Continue');
    await pressButton(SMALL_PACK);
    await pressButton('Back');
    await act(async () => finishPayment());

    expect(await screen.findByRole('button', { name: 'Use 1 query' })).toBeOnTheScreen();
    expect((await readWallet()).credits).toBe(5);
  });

  test('a restart between the payment and the result keeps all five credits', async () => {
    const billing = createTestBilling();
    await billing.purchase('credits_5');
    await openPreview({ billing: { ...billing, purchase: () => new Promise(() => {}) } });
    await pressButton('Continue');
    await pressButton(SMALL_PACK);
    screen.unmount();
    await renderApp();

    expect(await screen.findByRole('button', { name: '5 credits' })).toBeOnTheScreen();
  });

  test('the suggestion to sign in still works once Result has replaced Store', async () => {
    await openPreview();
    await pressButton('Continue');
    await pressButton(SMALL_PACK);
    await screen.findByText(RESULT_HEADING);
    await pressButton('Sign in');

    expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
  });
});

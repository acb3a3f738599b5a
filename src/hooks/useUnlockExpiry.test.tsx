import { act, screen } from '@testing-library/react-native';

import { WINDOW_MS } from '../domain/wallet/history';
import { openResult, pressButton, renderApp } from '../testing/renderApp';
import { readWallet } from '../testing/wallet';

const RESULT_HEADING = 'PLANNED ON THE OLD GROUND';

async function openResultUntilExpiry(openScreen = async () => {}) {
  const { stores } = await renderApp();
  await openResult('Baklalı', '142', '7');
  await openScreen();
  await act(async () => stores.wallet.setState({ now: Date.now() + WINDOW_MS }));
}

test('an open Result becomes Preview when its 24 hours end, and nothing is charged', async () => {
  await openResultUntilExpiry();

  expect(await screen.findByRole('button', { name: 'Use 1 query' })).toBeOnTheScreen();
  expect(screen.queryByText(RESULT_HEADING, { includeHiddenElements: true })).toBeNull();
  expect((await readWallet()).freeLeft).toBe(2);
});

test('an open share card closes with its Result, and Back leads to Home', async () => {
  await openResultUntilExpiry(() => pressButton(/^Share/));
  await screen.findByRole('button', { name: 'Use 1 query' });

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Query' })).toBeSelected();
});

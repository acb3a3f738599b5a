import { act, screen } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';

import { pressButton, renderApp, selectTab } from '../testing/renderApp';
import { readWallet, seedWallet, WALLETS } from '../testing/wallet';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

test('a link with no units leads through Store to 3D, then back to Result and Home', async () => {
  await seedWallet(WALLETS.empty);
  await renderApp();
  await selectTab('Account');
  const [, receiveLink] = addEventListener.mock.lastCall;
  await act(async () => receiveLink({ url: 'https://pafta.example/p/baklali-142-7' }));
  await pressButton('Continue');
  await pressButton(/^Buy 5 credits/);
  await screen.findByText(/^Purchased/);
  expect((await readWallet()).records).toMatchObject([{ sceneOpenedAt: expect.any(Number) }]);

  await pressButton('Back');
  expect(await screen.findByText('PLANNED ON THE OLD GROUND')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('tab', { name: 'Query' })).toBeSelected();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../testing/renderApp';
import { createRecord, seedWallet } from '../testing/wallet';

async function selectParcels(...names) {
  await seedWallet({ records: [createRecord('baklali-142-7'), createRecord('dursunkoy-96-11')] });
  const app = await renderApp();
  await pressButton(/Compare and export/);
  for (const name of names) fireEvent.press(await screen.findByRole('checkbox', { name }));
  return app;
}

test('needs two parcels to compare', async () => {
  await selectParcels('Baklalı 142/7');

  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('shows unlocked parcels side by side without charging', async () => {
  const { stores } = await selectParcels('Baklalı 142/7', 'Dursunköy 96/11');
  const walletBefore = stores.wallet.getState().wallet;

  await pressButton('Compare');

  expect(await screen.findByLabelText('Baklalı 142/7, 1.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dursunköy 96/11, 1.00')).toBeOnTheScreen();
  expect(stores.wallet.getState().wallet).toEqual(walletBefore);
});

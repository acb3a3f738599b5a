import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, renderApp, selectTab } from '../testing/renderApp';

async function chooseLanguage(name) {
  await selectTab('Account');
  await pressButton(/^Language/);
  fireEvent.press(screen.getByRole('radio', { name }));
}

test('acceptance 05: Arabic restarts right-to-left and names zoning types in Arabic', async () => {
  const { services, stores } = await renderApp();
  const arabicName = stores.plan.getState().plan.getZoningType('residential').names.ar;

  await chooseLanguage('العربية');
  const { restartWithDirection } = services.layoutDirection;
  await waitFor(() => expect(restartWithDirection).toHaveBeenCalledWith(true));
  screen.unmount();
  const layoutDirection = { isRightToLeft: true, restartWithDirection };
  await renderApp({ settings: null, services: { layoutDirection } });
  fireEvent.changeText(screen.getByLabelText('البلوك'), '١٤٢/٧');
  await pressButton('استعلام');

  const [zoningTitle] = await screen.findAllByText(arabicName);
  expect(zoningTitle).toHaveStyle({ writingDirection: 'rtl' });
  expect(arabicName).toMatch(/[\u0600-\u06ff]/);
});

test('changes between left-to-right languages without a restart', async () => {
  const { services } = await renderApp();

  await chooseLanguage('Türkçe');

  expect(await screen.findByText('TERCİHLER')).toBeOnTheScreen();
  expect(services.layoutDirection.restartWithDirection).not.toHaveBeenCalled();
});

test('restarts only once if the direction does not take effect', async () => {
  await renderApp({ settings: { language: 'fa' } });
  screen.unmount();

  const { services } = await renderApp({ settings: null });

  expect(services.layoutDirection.restartWithDirection).not.toHaveBeenCalled();
});

test('keeps the language and says so when it cannot be saved', async () => {
  const { stores } = await renderApp();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await chooseLanguage('Deutsch');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(stores.settings.getState().language).toBe('en');
});

test('Rate the app opens the store page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp();
  await selectTab('Account');

  await pressButton('Rate the app');

  expect(openUrl).toHaveBeenCalledWith('https://store.example/pafta');
});

test("About credits the plan's data sources", async () => {
  await renderApp();
  await selectTab('Account');

  await pressButton(/^About/);

  expect(await screen.findByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});

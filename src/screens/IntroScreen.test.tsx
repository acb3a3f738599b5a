import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton, renderApp } from '../testing/renderApp';

const HOME_TITLE = 'What did your parcel become?';

test('opens in the language of the device', async () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'ku' }, { languageCode: 'tr' }]);

  await renderApp({ settings: null });

  expect(screen.getByText('Eski parseliniz,')).toBeOnTheScreen();
});

test('leads to Home after three pages', async () => {
  await renderApp({ settings: null });

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Done');

  expect(await screen.findByText(HOME_TITLE)).toBeOnTheScreen();
});

test('a swipe turns the page', async () => {
  await renderApp({ settings: null });

  fireGestureHandler(getByGestureTestId('intro-swipe'), [{ translationX: -500, velocityX: 0 }]);

  expect(await screen.findByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('does not return after Skip and a restart', async () => {
  await renderApp({ settings: null });
  await pressButton('Skip');
  await screen.findByText(HOME_TITLE);
  screen.unmount();

  await renderApp({ settings: null });

  expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
});

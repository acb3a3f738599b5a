import { screen } from '@testing-library/react-native';

import { openResult, renderApp } from '../testing/renderApp';

test('leads with the allocation of an Article 18 parcel', async () => {
  await renderApp();
  await openResult('Baklalı', '142', '7');

  expect(screen.getByText('2,002 m²')).toBeOnTheScreen();
});

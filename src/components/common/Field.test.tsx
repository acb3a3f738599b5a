import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp, submitQuery } from '../../testing/renderApp';

test('has the screen reader speak a new error', async () => {
  await renderApp();

  await submitQuery('Baklalı', '142', '');

  const { children: error } = screen.getByRole('alert').props;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error);
});

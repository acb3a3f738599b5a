import { trigger } from 'react-native-haptic-feedback';

import { nativeHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('%s feedback triggers %s', (feedback, expectedType) => {
  nativeHaptics.trigger(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});

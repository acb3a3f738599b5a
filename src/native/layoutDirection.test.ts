import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { nativeLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test.each([true, false])('sets right-to-left to %s, then reloads', async (isRightToLeft) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await nativeLayoutDirection.restartWithDirection(isRightToLeft);

  expect(allowRtl).toHaveBeenLastCalledWith(isRightToLeft);
  expect(forceRtl).toHaveBeenLastCalledWith(isRightToLeft);
  expect(reloadAppAsync).toHaveBeenCalled();
});

import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../platform/layoutDirection';

export const nativeLayoutDirection: LayoutDirection = {
  isRightToLeft: I18nManager.isRTL,
  async restartWithDirection(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync('The layout direction changed');
  },
};

import type { LayoutDirection } from '../../src/platform/layoutDirection';

const DIRECTION_STORAGE_KEY = 'pafta.dev.direction';

/** Stands in for I18nManager, which has no effect in a browser. */
export const previewLayoutDirection: LayoutDirection = {
  isRightToLeft: localStorage.getItem(DIRECTION_STORAGE_KEY) === 'rtl',
  restartWithDirection(isRightToLeft) {
    localStorage.setItem(DIRECTION_STORAGE_KEY, isRightToLeft ? 'rtl' : 'ltr');
    location.reload();
    return Promise.resolve();
  },
};

import type { TokenStorage } from '../../src/platform/tokenStorage';

const KEY = 'pafta.session';

export const previewTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
};

import type { CallApi } from '../services/api/client';
import { useAppStore } from '../stores/storesContext';

/** Returns null while signed out. */
export function useAccountId(): string | null {
  return useAppStore('auth', (state) => state.session?.accountId ?? null);
}

export function useCallApi(): CallApi {
  return useAppStore('auth', (state) => state.callApi);
}

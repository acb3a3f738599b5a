import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { AppStores } from './appStores';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext');
  return stores;
}

/** Subscribes to one value of a store: `useAppStore('settings', (state) => state.language)`. */
export function useAppStore<Name extends keyof AppStores, Value>(
  name: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Value,
): Value {
  return useStore<AppStores[Name], Value>(useStores()[name], selector);
}

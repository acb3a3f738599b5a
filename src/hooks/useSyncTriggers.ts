import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccountId } from './useAuth';

/**
 * Calls `synchronize` on mount, at sign-in and sign-out, on reconnection, and on return to the
 * foreground. It must handle its own failures.
 */
export function useSyncTriggers(synchronize: () => unknown): void {
  const accountId = useAccountId();
  const handleTrigger = useEffectEvent((isActive: boolean) => {
    if (isActive) synchronize();
  });

  useEffect(() => handleTrigger(true), [accountId]);
  useEffect(() => onlineManager.subscribe((isOnline) => handleTrigger(isOnline)), []);
  useEffect(() => focusManager.subscribe((isFocused) => handleTrigger(isFocused)), []);
}

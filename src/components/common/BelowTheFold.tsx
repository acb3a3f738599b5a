import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a later, low-priority render, so that a screen's first frame comes sooner. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}

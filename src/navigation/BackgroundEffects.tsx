import { useFollowAlerts } from '../hooks/useFollowAlerts';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useParcelLinks } from '../hooks/useParcelLinks';
import { usePlanUpdates } from '../hooks/usePlanUpdates';
import { useSessionEffects } from '../hooks/useSessionEffects';
import { useUnlockExpiry } from '../hooks/useUnlockExpiry';
import { useWalletSync } from '../hooks/useWalletSync';

/** Runs what belongs to no screen: synchronization, plan updates, alerts and incoming links. */
export function BackgroundEffects() {
  useSessionEffects();
  useWalletSync();
  useUnlockExpiry();
  useLiveUpdates();
  usePlanUpdates();
  useFollowAlerts();
  useParcelLinks();
  return null;
}

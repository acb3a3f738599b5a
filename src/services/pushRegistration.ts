import type { Language } from '../domain/language';
import type { Notifications } from '../platform/notifications';
import { type CallApi, runWithTimeout } from './api/client';

export interface PushRegistration {
  /** The server ties a push token to one sign-in. */
  sessionToken: string;
  language: Language;
  isEnabled: boolean;
}

/** Returns a function that sends the registration once per launch, and again when it changes. */
export function createPushRegistrar(
  notifications: Notifications,
): (registration: PushRegistration, callApi: CallApi) => Promise<void> {
  let sentKey: string | null = null;

  return async (registration, callApi) => {
    const key = JSON.stringify(registration);
    if (key === sentKey) return;
    // A request that times out may still take effect.
    sentKey = null;
    if (registration.isEnabled) {
      const token = await runWithTimeout(() => notifications.getPushToken());
      const body = { token, language: registration.language };
      await callApi((client) => client.PUT('/push-token', { body }));
    } else {
      await callApi((client) => client.DELETE('/push-token'));
    }
    sentKey = key;
  };
}

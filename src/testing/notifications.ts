export const TEST_PUSH_TOKEN = 'ExponentPushToken[test-device]';

/** `answer` is the user's reply to the permission request. `launchAlert` is a cold-start tap. */
export function createTestNotifications({ answer = 'granted', launchAlert = null } = {}) {
  let permission = 'requestable';
  let pendingAlert = launchAlert;
  let tapListener = null;
  const shownNotifications = [];
  return {
    shownNotifications,
    tapAlert: (alert) => tapListener(alert),
    setPermission: (value) => void (permission = value),

    configureChannel: async () => {},
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = answer)),
    openSettings: jest.fn(async () => {}),
    getPushToken: jest.fn(async () => TEST_PUSH_TOKEN),
    showNotification: jest.fn(async (notification) => void shownNotifications.push(notification)),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingAlert) listener(pendingAlert);
      pendingAlert = null;
      return () => void (tapListener = null);
    },
  };
}

import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  alertSchema,
  type NotificationPermission,
  type Notifications,
} from '../platform/notifications';

/** The server's pushes name this channel. */
const CHANNEL_ID = 'zoning-changes';

// Without a handler, a notification that arrives in the foreground is discarded.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function convertPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

export const nativeNotifications: Notifications = {
  async configureChannel(name) {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
  },
  getPermission: async () => convertPermission(await getPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  getPushToken: async () => (await getExpoPushTokenAsync()).data,
  async showNotification({ id, ...content }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  subscribeToTaps(listener) {
    function reportTap(response: NotificationResponse | null): void {
      if (!response) return;
      // The last response outlives a restart for a language change, which would report it again.
      clearLastNotificationResponse();
      const { data: alert } = alertSchema.safeParse(response.notification.request.content.data);
      if (alert) listener(alert);
    }
    reportTap(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};

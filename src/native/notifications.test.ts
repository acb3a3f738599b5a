import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = { oldParcelId: 'baklali-142-7', planVersion: '2027.02.1' };

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

test('a notification shows while the app is in the foreground', async () => {
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("only Android creates the channel that the server's pushes name", async () => {
  await nativeNotifications.configureChannel('Alerts');

  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['zoning-changes', { name: 'Alerts', importance: 6 }]], ios: [] }),
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the status %j is "%s"', async (status, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativeNotifications.getPermission()).toBe(expected);
});

test('a local alert is immediate and keeps its id', async () => {
  await nativeNotifications.showNotification({ id: 'a', title: 'T', body: 'B', data: ALERT });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'T', body: 'B', data: ALERT, sound: true },
    trigger: { channelId: 'zoning-changes' },
  });
});

test('the tap that launched the app is reported and cleared', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(ALERT));
  const listener = jest.fn();

  nativeNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[ALERT]]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later tap is reported only if its notification is an alert', () => {
  const listener = jest.fn();
  nativeNotifications.subscribeToTaps(listener);
  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(createResponse({ campaign: 1 }));
  emitResponse(createResponse(ALERT));

  expect(listener.mock.calls).toEqual([[ALERT]]);
});

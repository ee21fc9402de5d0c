import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);

function buildNotification(identifier: string, data: object) {
  return { request: { identifier, content: { data } } } as ExpoNotifications.Notification;
}

async function launchFromTap(messageId: string) {
  const notification = buildNotification(messageId, { ticketId: 'A' });
  expoNotifications.getLastNotificationResponse.mockReturnValue({
    notification,
    actionIdentifier: '',
  });
  const listener = jest.fn();
  deviceNotifications.addTapListener(listener);
  await new Promise((resolve) => setTimeout(resolve));
  return listener;
}

it('reports the tap that launched the app, and clears it against a replay', async () => {
  const listener = await launchFromTap('1');

  expect(listener).toHaveBeenCalledWith('A');
  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores a tap that already launched the app once', async () => {
  await launchFromTap('2');

  const listener = await launchFromTap('2');

  expect(listener).not.toHaveBeenCalled();
});

it('dismisses by tag a push that Android displayed by itself', async () => {
  expoNotifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification('expo-notifications://foreign_notifications?tag=A&id=0', {}),
    buildNotification('expo-notifications://foreign_notifications?tag=B&id=0', {}),
  ]);

  await deviceNotifications.dismissNotifications((ticketId) => ticketId === 'A');

  expect(expoNotifications.dismissNotificationAsync.mock.calls).toEqual([
    ['expo-notifications://foreign_notifications?tag=A&id=0'],
  ]);
});

it('clears the badge only on iOS, because on Android that dismisses every notification', async () => {
  await deviceNotifications.setBadgeCount(0);

  const expectedCalls = Platform.select({ ios: [[0]], android: [] });
  expect(expoNotifications.setBadgeCountAsync.mock.calls).toEqual(expectedCalls);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type DeviceToken = { token: string; platform: 'ios' | 'android' };

/** Each `add…Listener` function returns its unsubscribe function. */
export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  getDeviceToken: () => Promise<DeviceToken>;
  addTokenListener: (listener: (deviceToken: DeviceToken) => void) => () => void;
  /** Also reports the tap that launched the app. */
  addTapListener: (listener: (ticketId: string) => void) => () => void;
  /** Decides whether a push that arrives in the foreground is shown. */
  setForegroundFilter: (shouldShow: (ticketId: string | null) => boolean) => void;
  /** Lists the ticket of each notification that the system still displays. */
  getPresentedTicketIds: () => Promise<string[]>;
  dismissNotifications: (shouldDismiss: (ticketId: string | null) => boolean) => Promise<void>;
  setBadgeCount: (count: number) => Promise<void>;
};

const LAUNCH_TAP_KEY = 'notifications.launchTap';

const { AndroidImportance } = ExpoNotifications;

// The server names these channel ids in each push.
const ANDROID_CHANNELS = [
  { id: 'tickets', name: 'Tickets and replies', importance: AndroidImportance.HIGH },
  { id: 'urgent', name: 'Urgent tickets', importance: AndroidImportance.MAX },
];

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, ...channel } of ANDROID_CHANNELS) {
    await ExpoNotifications.setNotificationChannelAsync(id, channel);
  }
}

function toPermission(response: ExpoNotifications.NotificationPermissionsStatus) {
  if (response.status === 'granted') return 'granted';
  // Android reports 'denied' before the first request too, and `granted` for a muted app.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function toDeviceToken({ type, data }: ExpoNotifications.DevicePushToken): DeviceToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

function getTicketId(notification: ExpoNotifications.Notification): string | null {
  const { content, identifier } = notification.request;
  if (typeof content.data?.ticketId === 'string') return content.data.ticketId;
  // Android lists a push that it displayed by itself without the data. Its tag is the ticket id.
  return /[?&]tag=([^&]+)/.exec(identifier)?.[1] ?? null;
}

/** Android restores an ended task with the intent that started it, which repeats that tap. */
async function takeLaunchTap(): Promise<ExpoNotifications.NotificationResponse | null> {
  const response = ExpoNotifications.getLastNotificationResponse();
  if (!response) return null;
  const tapId = `${response.notification.request.identifier}:${response.notification.date}`;
  const previousTapId = await AsyncStorage.getItem(LAUNCH_TAP_KEY);
  await AsyncStorage.setItem(LAUNCH_TAP_KEY, tapId);
  return tapId === previousTapId ? null : response;
}

export const deviceNotifications: Notifications = {
  async getPermission() {
    // Android shows no permission dialog, and files no push, until the channels exist.
    await createAndroidChannels();
    return toPermission(await ExpoNotifications.getPermissionsAsync());
  },

  requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),

  openSystemSettings: () => Linking.openSettings(),

  getDeviceToken: async () => toDeviceToken(await ExpoNotifications.getDevicePushTokenAsync()),

  addTokenListener(listener) {
    const subscription = ExpoNotifications.addPushTokenListener((token) =>
      listener(toDeviceToken(token)),
    );
    return () => subscription.remove();
  },

  addTapListener(listener) {
    function reportTap(response: ExpoNotifications.NotificationResponse | null) {
      if (!response) return;
      // An uncleared response is replayed at the next launch.
      ExpoNotifications.clearLastNotificationResponse();
      const ticketId = getTicketId(response.notification);
      if (ticketId) listener(ticketId);
    }
    void takeLaunchTap().then(reportTap);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  setForegroundFilter(shouldShow) {
    ExpoNotifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = shouldShow(getTicketId(notification));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },

  async getPresentedTicketIds() {
    const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
    return notifications.flatMap((notification) => getTicketId(notification) ?? []);
  },

  async dismissNotifications(shouldDismiss) {
    for (const notification of await ExpoNotifications.getPresentedNotificationsAsync()) {
      if (shouldDismiss(getTicketId(notification))) {
        await ExpoNotifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  async setBadgeCount(count) {
    // Android launchers count the notifications, and a count of 0 would dismiss all of them.
    if (Platform.OS === 'ios') await ExpoNotifications.setBadgeCountAsync(count);
  },
};

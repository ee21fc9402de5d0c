import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '@/services/adapters/notifications';

const PERMISSION_KEY = 'counterdesk.dev.notificationPermission';
const DEVICE_TOKEN_KEY = 'counterdesk.dev.deviceToken';
const RECONNECT_DELAY_MS = 1000;

type PushEvent = { type: 'push' | 'tap'; ticketId: string | null; title: string; body: string };

async function loadDeviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(DEVICE_TOKEN_KEY)) ?? `dev-${randomUUID()}`;
  await AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

async function getPermission(): Promise<NotificationPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_KEY);
  return (permission as NotificationPermission | null) ?? 'granted';
}

function listenForPushEvents(url: string, listener: (event: PushEvent) => void): void {
  const socket = new WebSocket(url);
  socket.onmessage = ({ data }) => listener(JSON.parse(data));
  socket.onclose = () => setTimeout(() => listenForPushEvents(url, listener), RECONNECT_DELAY_MS);
}

/**
 * Receives pushes and taps from the dev server, and logs what a phone would show.
 * Permission is granted unless PERMISSION_KEY holds 'denied' or 'undetermined'.
 */
export function createFakeNotifications(apiUrl: string): Notifications {
  const deviceToken = loadDeviceToken();
  let tapListener: ((ticketId: string) => void) | undefined;
  let launchTicketId: string | undefined;
  let shouldShowPush = (_ticketId: string | null) => true;
  let presentedPushes: PushEvent[] = [];

  function handlePushEvent(event: PushEvent) {
    const { type, ticketId, title } = event;
    if (type === 'tap' && ticketId) {
      if (tapListener) tapListener(ticketId);
      else launchTicketId = ticketId;
    }
    if (type === 'push' && shouldShowPush(ticketId)) {
      presentedPushes.push(event);
      console.info(`Push shown: ${title}`);
    }
  }

  void deviceToken.then((token) => {
    const url = `${apiUrl.replace(/^http/, 'ws')}/dev/push-events?token=${token}`;
    listenForPushEvents(url, handlePushEvent);
  });

  const grantPermission = () => AsyncStorage.setItem(PERMISSION_KEY, 'granted');

  return {
    getPermission,
    requestPermission: () => grantPermission().then(getPermission),
    openSystemSettings: grantPermission,
    getDeviceToken: async () => ({
      token: await deviceToken,
      platform: Platform.OS === 'android' ? 'android' : 'ios',
    }),
    addTokenListener: () => () => {},
    addTapListener(listener) {
      if (launchTicketId) listener(launchTicketId);
      launchTicketId = undefined;
      tapListener = listener;
      return () => (tapListener = undefined);
    },
    setForegroundFilter(shouldShow) {
      shouldShowPush = shouldShow;
    },
    getPresentedTicketIds: async () => presentedPushes.flatMap((push) => push.ticketId ?? []),
    async dismissNotifications(shouldDismiss) {
      const dismissedPushes = presentedPushes.filter((push) => shouldDismiss(push.ticketId));
      dismissedPushes.forEach((push) => console.info(`Push cleared: ${push.title}`));
      presentedPushes = presentedPushes.filter((push) => !dismissedPushes.includes(push));
    },
    setBadgeCount: async (count) => console.info(`Icon badge: ${count}`),
  };
}

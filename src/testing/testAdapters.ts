import type { Adapters } from '@/services/adapters';
import type { Notifications } from '@/services/adapters/notifications';
import type { TokenStorage } from '@/services/adapters/tokenStorage';

import { createMockFiles } from './mockFiles';

export function createMemoryTokenStorage(secrets: Record<string, unknown> = {}): TokenStorage {
  const items = new Map(
    Object.entries(secrets).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createSignedInTokenStorage(userId: string): TokenStorage {
  const expiresAtMs = Number.MAX_SAFE_INTEGER;
  return createMemoryTokenStorage({
    tokens: { accessToken: 'access-token', refreshToken: 'refresh-token', expiresAtMs },
    dataOwnerId: userId,
  });
}

export function createMockNotifications() {
  return {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    openSystemSettings: jest.fn(),
    getDeviceToken: jest.fn().mockResolvedValue({ token: 'device-token', platform: 'ios' }),
    addTokenListener: jest.fn().mockReturnValue(() => {}),
    addTapListener: jest.fn().mockReturnValue(() => {}),
    setForegroundFilter: jest.fn(),
    getPresentedTicketIds: jest.fn().mockResolvedValue([]),
    dismissNotifications: jest.fn(),
    setBadgeCount: jest.fn(),
  } satisfies Notifications;
}

/** A test that uses the `DateTimePicker` adapter passes its own in `overrides`. */
export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    apiUrl: 'http://127.0.0.1:1',
    tokenStorage: createMemoryTokenStorage(),
    browserSignIn: {
      getRedirectUri: () => 'com.counterdesk.staff://auth/callback',
      openAuthorizationPage: async () => null,
      addUrlListener: () => () => {},
    },
    notifications: createMockNotifications(),
    DateTimePicker: () => null,
    files: createMockFiles(),
    ...overrides,
  };
}

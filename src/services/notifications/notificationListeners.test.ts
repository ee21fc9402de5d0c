import { waitFor } from '@testing-library/react-native';

import { api } from '@/api';
import { endSession } from '@/services/session/signOut';
import { resyncRequested, sessionStarted } from '@/store/actions';
import type { AppStore } from '@/store/createAppStore';
import { messageDisplayed } from '@/store/slices/readMarksSlice';
import { signedIn } from '@/store/slices/sessionSlice';
import { buildUser, createMockNotifications, createTestStore, fakeServer } from '@/testing';

import { startNotifications } from './startNotifications';

jest.useFakeTimers();

let notifications: ReturnType<typeof createMockNotifications>;
let store: AppStore;

const getRegisteredTokens = () =>
  fakeServer.getRequests('PUT /me/device').map((request) => request.body.token);

async function dispatchAndSettle(action: { type: string }) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  notifications = createMockNotifications();
  store = createTestStore({ adapters: { notifications } });
  store.dispatch(startNotifications());
});

it('registers the device once in a session', async () => {
  await dispatchAndSettle(sessionStarted());

  await dispatchAndSettle(resyncRequested());

  expect(getRegisteredTokens()).toEqual(['device-token']);
});

it('repeats a failed registration at the next resync', async () => {
  fakeServer.failNextRequest('PUT /me/device', 503);
  await dispatchAndSettle(sessionStarted());

  await dispatchAndSettle(resyncRequested());

  expect(getRegisteredTokens()).toEqual(['device-token', 'device-token']);
});

it('registers the device again for the next user of the phone', async () => {
  await dispatchAndSettle(sessionStarted());
  await store.dispatch(endSession('signed_out'));
  const tokens = { accessToken: 'next-user', refreshToken: 'next-user', expiresAtMs: Infinity };
  await store.dispatch((_dispatch, _getState, extra) => extra.tokenManager.saveTokens(tokens));
  store.dispatch(signedIn(buildUser({ id: 'user-2' })));

  await dispatchAndSettle(sessionStarted());

  expect(fakeServer.getRequests('PUT /me/device').at(-1)?.authorization).toBe('Bearer next-user');
});

it('registers a rotated token', async () => {
  notifications.addTokenListener.mock.lastCall[0]({ token: 'rotated-token', platform: 'ios' });

  await waitFor(() => expect(getRegisteredTokens()).toEqual(['rotated-token']));
});

it('lowers the icon badge to the unread count after a ticket is read', async () => {
  fakeServer.respond('GET /tickets/counts', { unread: 2 });
  await store.dispatch(api.endpoints.getTicketCounts.initiate({}));
  fakeServer.respond('GET /tickets/counts', { unread: 1 });

  await dispatchAndSettle(
    messageDisplayed({ ticketId: 'A', messageId: '1', createdAt: '2026-03-02' }),
  );

  expect(notifications.setBadgeCount.mock.calls).toEqual([[2], [1]]);
});

it('clears the badge on sign-out', async () => {
  await store.dispatch(endSession('signed_out'));

  expect(notifications.setBadgeCount).toHaveBeenLastCalledWith(0);
});

it('shows no push in the foreground after sign-out', async () => {
  await store.dispatch(endSession('signed_out'));

  expect(notifications.setForegroundFilter.mock.lastCall[0]('A')).toBe(false);
});

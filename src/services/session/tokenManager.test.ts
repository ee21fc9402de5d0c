import { api } from '@/api';
import type { AppStore } from '@/store/createAppStore';
import { selectIsSignedIn, selectSignInNotice } from '@/store/slices/sessionSlice';
import {
  buildProblemResponse,
  buildTicket,
  createMemoryTokenStorage,
  createSignedInTokenStorage,
  createTestStore,
  FakeErrorResponse,
  fakeServer,
} from '@/testing';

import { endSession } from './signOut';

jest.useFakeTimers();

function fetchTicket(store: AppStore, ticketId = 'ticket-1') {
  return store.dispatch(api.endpoints.getTicket.initiate({ ticketId }, { forceRefetch: true }));
}

const getSentRefreshTokens = () =>
  fakeServer.getRequests('POST /auth/token').map((request) => request.body.refresh_token);

beforeEach(() => {
  fakeServer.respond('GET /tickets/:ticketId', ({ authorization }) =>
    authorization === 'Bearer new-access-token'
      ? buildTicket()
      : buildProblemResponse(401, 'invalid_token'),
  );
});

it('refreshes once when ten requests get a 401 together', async () => {
  const store = createTestStore();

  const results = await Promise.all(
    Array.from({ length: 10 }, (_, index) => fetchTicket(store, `ticket-${index}`)),
  );

  expect(results.filter((result) => result.isSuccess)).toHaveLength(10);
  expect(getSentRefreshTokens()).toEqual(['refresh-token']);
});

it('refreshes an expired token before sending the request', async () => {
  const tokens = { accessToken: 'access-token', refreshToken: 'refresh-token', expiresAtMs: 0 };
  const tokenStorage = createMemoryTokenStorage({ tokens });

  await fetchTicket(createTestStore({ adapters: { tokenStorage } }));

  expect(fakeServer.getRequests('GET /tickets/ticket-1')).toHaveLength(1);
});

it.each([
  ['a timeout', () => fakeServer.respond('POST /auth/token', () => new Promise(() => {}))],
  ['a 503', () => fakeServer.failNextRequest('POST /auth/token', 503)],
  ['a lost response', () => fakeServer.dropNextResponse('POST /auth/token')],
])('stays signed in when the refresh meets %s', async (_name, injectFault) => {
  const store = createTestStore();
  injectFault();

  const request = fetchTicket(store);
  await jest.advanceTimersByTimeAsync(15_000);

  expect((await request).isError).toBe(true);
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

it('repeats the same refresh token after a lost response', async () => {
  const store = createTestStore();
  fakeServer.dropNextResponse('POST /auth/token');
  await fetchTicket(store);

  const result = await fetchTicket(store);

  expect(result.isSuccess).toBe(true);
  expect(getSentRefreshTokens()).toEqual(['refresh-token', 'refresh-token']);
});

it('signs out when the server rejects the refresh token', async () => {
  const store = createTestStore();
  fakeServer.respond('POST /auth/token', new FakeErrorResponse(400, { error: 'invalid_grant' }));

  await fetchTicket(store);

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(selectSignInNotice(store.getState())).toBe('expired');
});

it('stays signed in when the keychain cannot be read', async () => {
  const tokenStorage = createSignedInTokenStorage('user-1');
  jest.spyOn(tokenStorage, 'getItem').mockRejectedValueOnce(new Error('The device is locked'));
  const store = createTestStore({ adapters: { tokenStorage } });
  await fetchTicket(store);

  const result = await fetchTicket(store);

  expect(result.isSuccess).toBe(true);
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

it('discards tokens that arrive after the sign-out', async () => {
  const tokenStorage = createSignedInTokenStorage('user-1');
  const store = createTestStore({ adapters: { tokenStorage } });
  fakeServer.respond('POST /auth/token', async () => {
    await store.dispatch(endSession('signed_out'));
    return { access_token: 'late', refresh_token: 'late', expires_in: 900 };
  });

  void fetchTicket(store);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentRefreshTokens()).toHaveLength(1);
  expect(await tokenStorage.getItem('tokens')).toBeNull();
});

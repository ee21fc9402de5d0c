import { waitFor } from '@testing-library/react-native';

import { api } from '@/api';
import { resyncRequested } from '@/store/actions';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import { selectStoredTickets } from '@/store/slices/ticketsSlice';
import {
  buildTicket,
  createSignedInTokenStorage,
  createTestStore,
  fakeServer,
  setOnline,
} from '@/testing';

import { endSession } from './signOut';

const getRevokedTokens = () =>
  fakeServer.getRequests('POST /auth/revoke').map((request) => request.body.token);

it('revokes the refresh token and removes it from the keychain', async () => {
  const tokenStorage = createSignedInTokenStorage('user-1');
  const store = createTestStore({ adapters: { tokenStorage } });

  await store.dispatch(endSession('signed_out'));

  expect(getRevokedTokens()).toEqual(['refresh-token']);
  expect(await tokenStorage.getItem('tokens')).toBeNull();
});

it('signs out at once while offline, and revokes when the network returns', async () => {
  const store = createTestStore();
  setOnline(store, false);
  await store.dispatch(endSession('signed_out'));
  expect(selectIsSignedIn(store.getState())).toBe(false);

  setOnline(store, true);

  await waitFor(() => expect(getRevokedTokens()).toEqual(['refresh-token']));
});

it('sends a failed revocation after a restart', async () => {
  const adapters = { tokenStorage: createSignedInTokenStorage('user-1') };
  fakeServer.failNextRequest('POST /auth/revoke', 503);
  await createTestStore({ adapters }).dispatch(endSession('signed_out'));

  createTestStore({ user: null, adapters }).dispatch(resyncRequested());

  await waitFor(() => expect(getRevokedTokens()).toEqual(['refresh-token', 'refresh-token']));
});

it('ignores a response that arrives after the sign-out', async () => {
  const store = createTestStore();
  fakeServer.respond('PATCH /tickets/ticket-1', async () => {
    await store.dispatch(endSession('signed_out'));
    return buildTicket();
  });

  await store.dispatch(
    api.endpoints.updateTicket.initiate({ ticketId: 'ticket-1', ticketUpdate: { status: 'open' } }),
  );

  expect(selectStoredTickets(store.getState())).toEqual({});
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { api } from '@/api';
import { restoreSession } from '@/services/session/signIn';
import { endSession } from '@/services/session/signOut';
import { startSession } from '@/services/session/startSession';
import {
  buildTicket,
  buildUser,
  createSignedInTokenStorage,
  fakeServer,
  launchTestStore,
  receiveEvent,
} from '@/testing';

import type { SessionEndReason } from './actions';
import { draftEdited, selectDraft } from './slices/draftsSlice';
import { selectIsSignedIn, signedIn } from './slices/sessionSlice';
import { selectTicketById } from './slices/ticketsSlice';

const DRAFT_BODY = 'Restart the router';

/** Launches with only what the storage holds; the keychain has valid tokens of user-1's phone. */
async function launchApp() {
  const tokenStorage = createSignedInTokenStorage('user-1');
  return launchTestStore({ user: null, adapters: { tokenStorage } });
}

async function storeTicketAndDraft(sessionEndReason?: SessionEndReason) {
  const { store, quit } = await launchApp();
  store.dispatch(signedIn(buildUser()));
  receiveEvent(store, {
    type: 'ticket.created',
    ticket: buildTicket({ subject: 'Cached subject' }),
  });
  store.dispatch(draftEdited({ ticketId: 'ticket-1', body: DRAFT_BODY }));
  await store.dispatch(api.endpoints.listStaff.initiate());
  if (sessionEndReason) await store.dispatch(endSession(sessionEndReason));
  await quit();
}

async function getStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('opens signed in, with the loaded data, when launched offline', async () => {
  await storeTicketAndDraft();
  fakeServer.setReachable(false);
  const { store } = await launchApp();

  store.dispatch(startSession());

  await waitFor(() =>
    expect(api.endpoints.listStaff.select()(store.getState()).isError).toBe(true),
  );
  expect(api.endpoints.listStaff.select()(store.getState()).data).toEqual({ items: [] });
  expect(selectTicketById(store.getState(), 'ticket-1')?.subject).toBe('Cached subject');
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

it('keeps the session and the drafts when the cache is corrupt', async () => {
  await storeTicketAndDraft();
  for (const name of ['inbox', 'tickets', 'threads', 'readMarks', 'referenceData']) {
    await AsyncStorage.setItem(`persist:${name}`, '{"entities":"{');
  }

  const state = (await launchApp()).store.getState();

  expect(selectTicketById(state, 'ticket-1')).toBeUndefined();
  expect(selectIsSignedIn(state)).toBe(true);
  expect(selectDraft(state, 'ticket-1').body).toBe(DRAFT_BODY);
});

it('restores the session from the keychain when the stored profile is corrupt', async () => {
  await storeTicketAndDraft();
  await AsyncStorage.setItem('persist:session', 'not JSON');
  const { store } = await launchApp();

  await store.dispatch(restoreSession());

  expect(selectIsSignedIn(store.getState())).toBe(true);
  expect(selectDraft(store.getState(), 'ticket-1').body).toBe(DRAFT_BODY);
});

it('discards a cache of another version', async () => {
  const entities = JSON.stringify({ 'ticket-1': buildTicket() });
  await AsyncStorage.setItem(
    'persist:tickets',
    JSON.stringify({ entities, _persist: '{"version":0}' }),
  );

  const { store } = await launchApp();

  expect(selectTicketById(store.getState(), 'ticket-1')).toBeUndefined();
});

it.each(['signed_out', 'deactivated'] as const)('stores no text after %s', async (reason) => {
  await storeTicketAndDraft(reason);

  expect(await getStoredText()).not.toMatch(/Cached subject|Restart the router|Test Agent/);
});

it('wipes the tickets when the session expires', async () => {
  await storeTicketAndDraft('expired');

  expect(await getStoredText()).not.toContain('Cached subject');
});

it.each([
  ['the same user', 'user-1', DRAFT_BODY],
  ['nobody else', 'user-2', ''],
])("keeps an expired session's draft for %s", async (_name, userId, expectedBody) => {
  await storeTicketAndDraft('expired');
  fakeServer.respond('GET /me', buildUser({ id: userId }));
  const { store } = await launchApp();

  await store.dispatch(restoreSession());

  expect(selectDraft(store.getState(), 'ticket-1').body).toBe(expectedBody);
});

import { api } from '@/api';
import { sessionStarted } from '@/store/actions';
import type { AppStore } from '@/store/createAppStore';
import { selectThreadMessages } from '@/store/slices/threadsSlice';
import { selectStoredTickets } from '@/store/slices/ticketsSlice';
import { buildMessage, buildTicket, createTestStore, fakeServer, receiveEvent } from '@/testing';

let store: AppStore;
const getStoredIds = () => Object.keys(selectStoredTickets(store.getState()));

beforeEach(() => {
  const otherStoreTicket = buildTicket({ id: 'ticket-2', storeId: 'store-2' });
  store = createTestStore({ tickets: [buildTicket(), otherStoreTicket] });
});

it("drops a store's tickets when the profile no longer lists the store", async () => {
  await store.dispatch(api.endpoints.getMe.initiate());

  expect(getStoredIds()).toEqual(['ticket-1']);
});

it('drops a ticket that answers 404', async () => {
  fakeServer.failNextRequest('GET /tickets/ticket-1', 404, 'not_found');

  await store.dispatch(api.endpoints.getTicket.initiate({ ticketId: 'ticket-1' }));

  expect(getStoredIds()).toEqual(['ticket-2']);
});

it('drops the thread of a removed ticket', async () => {
  fakeServer.respond('GET /tickets/ticket-1/messages', {
    items: [buildMessage()],
    nextCursor: null,
  });
  await store.dispatch(api.endpoints.listMessages.initiate({ ticketId: 'ticket-1' }));

  receiveEvent(store, { type: 'ticket.removed', ticketId: 'ticket-1' });

  expect(selectThreadMessages(store.getState(), 'ticket-1')).toEqual([]);
});

it('drops at launch a thread whose ticket is no longer stored', async () => {
  const items = [buildMessage({ ticketId: 'ticket-3' })];
  fakeServer.respond('GET /tickets/ticket-3/messages', { items, nextCursor: null });
  await store.dispatch(api.endpoints.listMessages.initiate({ ticketId: 'ticket-3' }));

  store.dispatch(sessionStarted());

  expect(selectThreadMessages(store.getState(), 'ticket-3')).toEqual([]);
});

import { api, type Message } from '@/api';
import type { AppStore } from '@/store/createAppStore';
import { selectThread } from '@/store/slices/threadsSlice';
import { selectStoredTickets } from '@/store/slices/ticketsSlice';
import { buildMessage, buildTicket, fakeServer, launchTestStore } from '@/testing';

function buildMessages(count: number, body = 'Text') {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({ sequenceNumber: count - index, body }),
  );
}

function openThread(store: AppStore, ticketId: string, items: Message[]) {
  fakeServer.respond('GET /tickets/:ticketId/messages', { items, nextCursor: null });
  return store.dispatch(api.endpoints.listMessages.initiate({ ticketId }));
}

it('keeps the 500 most recently received tickets', async () => {
  const { store, quit } = await launchTestStore();
  const items = Array.from({ length: 501 }, (_, index) => buildTicket({ id: `ticket-${index}` }));
  fakeServer.respond('GET /tickets', { items, nextCursor: null });
  await store.dispatch(api.endpoints.listTickets.initiate({}));
  await quit();

  const tickets = selectStoredTickets((await launchTestStore()).store.getState());

  expect(Object.keys(tickets)).toHaveLength(500);
  expect(tickets['ticket-0']).toBeDefined();
});

it('keeps the newest 50 messages of a thread', async () => {
  const { store, quit } = await launchTestStore();
  await openThread(store, 'ticket-1', buildMessages(60));
  await quit();

  const { messages } = selectThread((await launchTestStore()).store.getState(), 'ticket-1');

  expect([messages[0]?.sequenceNumber, messages.at(-1)?.sequenceNumber]).toEqual([11, 60]);
});

it('drops the least recently opened thread when the threads grow too large', async () => {
  const { store, quit } = await launchTestStore();
  await openThread(store, 'older', buildMessages(40, 'x'.repeat(10_000)));
  await openThread(store, 'newer', buildMessages(40, 'x'.repeat(10_000)));
  await quit();

  const state = (await launchTestStore()).store.getState();

  expect(selectThread(state, 'older').isLoaded).toBe(false);
  expect(selectThread(state, 'newer').isLoaded).toBe(true);
});

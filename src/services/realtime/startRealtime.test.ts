import { configure, waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { api, type Message, type SocketEvent, type Ticket } from '@/api';
import type { AppStore } from '@/store/createAppStore';
import { appStateChanged, selectSocketStatus } from '@/store/slices/connectionSlice';
import { presenceAnnounced } from '@/store/slices/presenceSlice';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import { selectThreadMessages } from '@/store/slices/threadsSlice';
import { selectTicketById } from '@/store/slices/ticketsSlice';
import { buildMessage, buildTicket, createTestStore, fakeServer, setOnline } from '@/testing';
import { startRealtimeServer } from '@/testing/realtimeServer';

import { startRealtime } from './startRealtime';

configure({ asyncUtilTimeout: 20_000 });
Object.assign(globalThis, { WebSocket });

const SHORT_HEARTBEAT = { intervalMs: 100, timeoutMs: 2000 };
const firstMessage = buildMessage({ sequenceNumber: 1 });
const secondMessage = buildMessage({ sequenceNumber: 2 });

let server: Awaited<ReturnType<typeof startRealtimeServer>>;
let store: AppStore;
let stopRealtime: () => void;

const getTicket = () => selectTicketById(store.getState(), 'ticket-1');
const getMessages = () => selectThreadMessages(store.getState(), 'ticket-1');
const waitForStatus = (status: string) =>
  waitFor(() => expect(selectSocketStatus(store.getState())).toBe(status));

function setServerState(ticket: Ticket, messages: Message[]) {
  fakeServer.respond('GET /tickets', { items: [ticket], nextCursor: null });
  fakeServer.respond('GET /tickets/ticket-1/messages', { items: messages, nextCursor: null });
}

beforeAll(async () => {
  server = await startRealtimeServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  store = createTestStore({ adapters: { apiUrl: server.apiUrl } });
  setServerState(buildTicket(), [firstMessage]);
  await store.dispatch(api.endpoints.listTickets.initiate({}));
  await store.dispatch(api.endpoints.listMessages.initiate({ ticketId: 'ticket-1' }));
  stopRealtime = store.dispatch(startRealtime(SHORT_HEARTBEAT));
  await waitFor(() => expect(fakeServer.getRequests('GET /tickets')).toHaveLength(2));
});
afterEach(() => stopRealtime());

it('offers the access token as a subprotocol', async () => {
  await waitFor(() =>
    expect(server.offeredProtocols.at(-1)).toBe('counterdesk.v1,bearer.access-token'),
  );
});

it.each(['drop', 'silence'] as const)('equals a fresh load after a %s', async (name) => {
  const changedTicket = buildTicket({ version: 2, status: 'pending' });
  setServerState(changedTicket, [secondMessage, firstMessage]);

  server.run({ name });

  await waitFor(() => expect(getTicket()).toEqual(changedTicket));
  await waitFor(() => expect(getMessages()).toEqual([firstMessage, secondMessage]));
});

it('reaches the newest state when the four events arrive reversed and twice', async () => {
  const newestTicket = buildTicket({ version: 4, assigneeId: 'user-2' });
  const change = { actorId: 'user-2', changeSummary: null };
  const events: SocketEvent[] = [
    { type: 'assignment.changed', ticket: newestTicket, ...change },
    { type: 'ticket.updated', ticket: buildTicket({ version: 3 }), ...change },
    { type: 'message.created', ticket: buildTicket({ version: 2 }), message: secondMessage },
    { type: 'ticket.created', ticket: buildTicket({ version: 1 }) },
  ];
  const lastEvent: SocketEvent = { type: 'ticket.created', ticket: buildTicket({ id: 'last' }) };

  server.run({ name: 'emit', events: [...events, ...events, lastEvent] });

  await waitFor(() => expect(selectTicketById(store.getState(), 'last')).toBeDefined());
  expect(getTicket()).toEqual(newestTicket);
  expect(getMessages()).toEqual([firstMessage, secondMessage]);
});

it('reconnects with a renewed token after close code 4401', async () => {
  fakeServer.failNextRequest('GET /me', 401, 'invalid_token');

  server.run({ name: 'close', code: 4401 });

  await waitFor(() => expect(server.offeredProtocols.at(-1)).toContain('bearer.new-access-token'));
});

it('signs out when close code 4401 means a deactivated account', async () => {
  fakeServer.failNextRequest('GET /me', 403, 'account_deactivated');

  server.run({ name: 'close', code: 4401 });

  await waitForStatus('closed');
  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it('closes in the background and catches up in the foreground', async () => {
  store.dispatch(appStateChanged({ isForeground: false }));
  await waitForStatus('closed');
  setServerState(buildTicket({ version: 2 }), [firstMessage]);

  store.dispatch(appStateChanged({ isForeground: true }));

  await waitForStatus('open');
  await waitFor(() => expect(getTicket()?.version).toBe(2));
});

it('reconnects when the network returns', async () => {
  setOnline(store, false);
  await waitForStatus('closed');

  setOnline(store, true);

  await waitForStatus('open');
});

it('sends presence over the socket', async () => {
  store.dispatch(presenceAnnounced({ ticketId: 'ticket-1', activity: 'replying' }));

  const expectedFrame = { type: 'presence', ticketId: 'ticket-1', activity: 'replying' };
  await waitFor(() => expect(server.receivedFrames).toContainEqual(expectedFrame));
});

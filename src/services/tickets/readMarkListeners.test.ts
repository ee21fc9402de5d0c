import { waitFor } from '@testing-library/react-native';

import { api } from '@/api';
import { resyncRequested } from '@/store/actions';
import { messageDisplayed, selectIsTicketUnread } from '@/store/slices/readMarksSlice';
import {
  buildTicket,
  buildTicketListItem,
  createTestStore,
  fakeServer,
  launchTestStore,
  setOnline,
} from '@/testing';

const ticket = buildTicket({ lastMessageAt: '2026-03-02T10:00:00.000Z' });
const newestMark = {
  ticketId: 'ticket-1',
  messageId: 'message-2',
  createdAt: ticket.lastMessageAt,
};
const olderMark = { ...newestMark, messageId: 'message-1', createdAt: '2026-03-02T09:00:00.000Z' };

const getSentMessageIds = () =>
  fakeServer.getRequests('PUT /tickets/ticket-1/read').map((request) => request.body.messageId);

it('stays unread while only an older message was displayed', () => {
  const store = createTestStore({ tickets: [ticket] });

  store.dispatch(messageDisplayed(olderMark));

  expect(selectIsTicketUnread(store.getState(), 'ticket-1')).toBe(true);
});

it('is not unread when the user wrote the last message', () => {
  const store = createTestStore({ tickets: [{ ...ticket, lastAuthorId: 'user-1' }] });

  expect(selectIsTicketUnread(store.getState(), 'ticket-1')).toBe(false);
});

it('stays read when a response carries an older mark', async () => {
  const store = createTestStore({ tickets: [ticket] });
  store.dispatch(messageDisplayed(newestMark));
  const item = buildTicketListItem({ ...ticket, lastReadAt: olderMark.createdAt });
  fakeServer.respond('GET /tickets', { items: [item], nextCursor: null });

  await store.dispatch(api.endpoints.listTickets.initiate({}));

  expect(selectIsTicketUnread(store.getState(), 'ticket-1')).toBe(false);
});

it('sends only the newest offline mark when the network returns', async () => {
  const store = createTestStore({ tickets: [ticket] });
  setOnline(store, false);
  store.dispatch(messageDisplayed(olderMark));
  store.dispatch(messageDisplayed(newestMark));

  setOnline(store, true);

  await waitFor(() => expect(getSentMessageIds()).toEqual(['message-2']));
});

it('sends an offline mark after a restart', async () => {
  const firstLaunch = await launchTestStore();
  setOnline(firstLaunch.store, false);
  firstLaunch.store.dispatch(messageDisplayed(newestMark));
  await firstLaunch.quit();
  fakeServer.setReachable(true);

  (await launchTestStore()).store.dispatch(resyncRequested());

  await waitFor(() => expect(getSentMessageIds()).toEqual(['message-2']));
});

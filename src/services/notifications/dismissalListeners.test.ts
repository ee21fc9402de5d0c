import type { Message, TicketListItem } from '@/api';
import { endSession } from '@/services/session/signOut';
import { resyncRequested } from '@/store/actions';
import type { AppStore } from '@/store/createAppStore';
import { messageDisplayed } from '@/store/slices/readMarksSlice';
import {
  buildMessage,
  buildTicketListItem,
  createMockNotifications,
  createTestStore,
  fakeServer,
} from '@/testing';

import { READ_CHECK_DELAY_MS } from './dismissalListeners';

jest.useFakeTimers();

const READ_FIELDS = { unread: false, lastReadAt: buildMessage().createdAt };

let presentedIds: string[];
let store: AppStore;

/** Resyncs with a server that holds `ticket-1`. `messages` are newest first. */
async function resyncWith(fields: Partial<TicketListItem>, messages: Message[] = [buildMessage()]) {
  fakeServer.respond('GET /tickets/ticket-1', buildTicketListItem(fields));
  fakeServer.respond('GET /tickets/ticket-1/messages', { items: messages, nextCursor: null });
  store.dispatch(resyncRequested());
  await jest.advanceTimersByTimeAsync(2 * READ_CHECK_DELAY_MS);
}

beforeEach(() => {
  presentedIds = ['ticket-1', 'ticket-2'];
  fakeServer.respond('GET /tickets/ticket-2', buildTicketListItem({ id: 'ticket-2' }));
  const notifications = createMockNotifications();
  notifications.getPresentedTicketIds.mockImplementation(async () => presentedIds);
  notifications.dismissNotifications.mockImplementation(async (shouldDismiss) => {
    presentedIds = presentedIds.filter((ticketId) => !shouldDismiss(ticketId));
  });
  store = createTestStore({ adapters: { notifications } });
});

it("clears a read ticket's notification and leaves the others", () => {
  store.dispatch(messageDisplayed({ ticketId: 'ticket-1', messageId: '1', createdAt: '2026-03' }));

  expect(presentedIds).toEqual(['ticket-2']);
});

it('clears every notification on sign-out', async () => {
  await store.dispatch(endSession('signed_out'));

  expect(presentedIds).toEqual([]);
});

it('clears at a resync the notification of a ticket that was read on another device', async () => {
  await resyncWith(READ_FIELDS);

  expect(presentedIds).toEqual(['ticket-2']);
});

it('keeps the notification of an assignment that came after the ticket was read', async () => {
  const assignment = buildMessage({
    sequenceNumber: 2,
    authorType: 'system',
    authorId: 'user-2',
    createdAt: '2026-03-02T10:00:00.000Z',
  });

  await resyncWith(READ_FIELDS, [assignment, buildMessage()]);

  expect(presentedIds).toContain('ticket-1');
});

it('keeps the notification of a failed delivery', async () => {
  await resyncWith({ ...READ_FIELDS, hasFailedDelivery: true });

  expect(presentedIds).toContain('ticket-1');
});

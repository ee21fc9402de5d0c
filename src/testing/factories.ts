import type { Me, Message, NotificationPrefs, Ticket, TicketListItem } from '@/api';
import { getTimeZone } from '@/utils/time';

const CREATED_AT = '2026-03-02T09:00:00.000Z';

export function buildUser(fields: Partial<Me> = {}): Me {
  return {
    id: 'user-1',
    name: 'Test Agent',
    email: 'agent@example.com',
    role: 'agent',
    stores: [{ id: 'store-1', name: 'Test Store', active: true }],
    features: { push: true, ai: true },
    ...fields,
  };
}

export function buildTicket(fields: Partial<Ticket> = {}): Ticket {
  return {
    id: 'ticket-1',
    number: 1,
    version: 1,
    storeId: 'store-1',
    storeName: 'Test Store',
    requesterId: 'requester-1',
    requesterName: 'Test Owner',
    requesterKind: 'owner',
    requesterContact: 'owner@example.com',
    subject: 'Printer is offline',
    status: 'open',
    priority: 'normal',
    channel: 'email',
    assigneeId: null,
    assigneeName: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    lastMessageAt: CREATED_AT,
    lastMessageSnippet: 'It shows a red light.',
    lastMessageKind: 'reply',
    lastAuthorId: 'requester-1',
    waitingSince: null,
    overdueAt: null,
    hasFailedDelivery: false,
    previousTicketId: null,
    allowedStatuses: ['open', 'pending', 'on_hold', 'resolved'],
    ...fields,
  };
}

export function buildTicketListItem(fields: Partial<TicketListItem> = {}): TicketListItem {
  return { ...buildTicket(), unread: true, lastReadAt: null, passage: null, ...fields };
}

export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: `message-${fields.sequenceNumber ?? 1}`,
    ticketId: 'ticket-1',
    sequenceNumber: 1,
    version: 1,
    authorType: 'requester',
    authorId: 'requester-1',
    authorName: 'Test Owner',
    kind: 'reply',
    body: 'It shows a red light.',
    aiAssisted: false,
    clientMessageId: null,
    createdAt: CREATED_AT,
    deliveryState: null,
    deliveryError: null,
    isAutoReply: false,
    hiddenTextKind: null,
    linkedTicketId: null,
    attachments: [],
    originalMail: null,
    ...fields,
  };
}

export function buildNotificationPrefs(fields: Partial<NotificationPrefs> = {}): NotificationPrefs {
  return {
    newTickets: true,
    repliesMine: true,
    assignments: true,
    quietStart: null,
    quietEnd: null,
    timeZone: getTimeZone(),
    ...fields,
  };
}

import moment from 'moment';

import type { Message } from '@/api';
import type { UnsentMessage } from '@/store/slices/unsentMessagesSlice';

export type ThreadRow = { key: string } & (
  | { type: 'day'; createdAt: string }
  | { type: 'unreadMarker' }
  | { type: 'message'; message: Message }
  | { type: 'unsentMessage'; message: UnsentMessage }
);

interface ThreadContent {
  /** Oldest first. */
  messages: Message[];
  unsentMessages: UnsentMessage[];
  userId: string | undefined;
  /** The read mark from before the ticket was opened. */
  lastReadAt: string | null;
}

export function isIncomingMessage(message: Message, userId: string | undefined): boolean {
  return message.authorType !== 'system' && message.authorId !== userId;
}

/** Returns the index of the first incoming message after the read mark and the user's own last. */
function findFirstUnreadIndex({ messages, userId, lastReadAt }: ThreadContent): number {
  const lastOwnIndex = messages.findLastIndex(
    ({ authorType, authorId }) => authorType === 'staff' && authorId === userId,
  );
  return messages.findIndex(
    (message, index) =>
      index > lastOwnIndex &&
      isIncomingMessage(message, userId) &&
      (lastReadAt === null || Date.parse(message.createdAt) > Date.parse(lastReadAt)),
  );
}

/** A sent message keeps the row of its unsent form, to which the scroll position is anchored. */
function getRowKey({ id, clientMessageId }: Message, unsentMessages: UnsentMessage[]): string {
  const hasUnsentEdit = unsentMessages.some((unsent) => unsent.clientMessageId === clientMessageId);
  return clientMessageId === null || hasUnsentEdit ? id : clientMessageId;
}

/** Returns the rows of a thread, oldest first. */
export function buildThreadRows(content: ThreadContent): ThreadRow[] {
  const firstUnreadIndex = findFirstUnreadIndex(content);
  const rows: ThreadRow[] = [];

  content.messages.forEach((message, index) => {
    const { id, createdAt } = message;
    const previousMessage = content.messages[index - 1];
    if (!previousMessage || !moment(createdAt).isSame(previousMessage.createdAt, 'day')) {
      rows.push({ type: 'day', key: `day-${id}`, createdAt });
    }
    if (previousMessage && index === firstUnreadIndex) {
      rows.push({ type: 'unreadMarker', key: 'unread-marker' });
    }
    rows.push({ type: 'message', key: getRowKey(message, content.unsentMessages), message });
  });
  for (const message of content.unsentMessages) {
    rows.push({ type: 'unsentMessage', key: message.clientMessageId, message });
  }
  return rows;
}

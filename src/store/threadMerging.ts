import type { Message } from '@/api';

export type Thread = {
  /** Oldest first. */
  messages: Message[];
  /** Fetches the page before `messages`. */
  nextCursor: string | null;
  /** False until a first page arrives; events that overtake it are collected meanwhile. */
  isLoaded: boolean;
};

type MessagePage = { items: Message[]; nextCursor: string | null };

/** Keeps the highest version of each message, in any order of arrival. */
export function mergeMessages(storedMessages: Message[], messages: Message[]): Message[] {
  const messagesById = new Map(storedMessages.map((message) => [message.id, message]));
  for (const message of messages) {
    const storedMessage = messagesById.get(message.id);
    if (!storedMessage || message.version > storedMessage.version) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort((a, b) => a.sequenceNumber - b.sequenceNumber);
}

/** Returns the last message before the first gap in the sequence numbers. */
function findLastContiguousMessage(messages: Message[]): Message | undefined {
  const firstNumber = messages[0]?.sequenceNumber ?? 0;
  return messages.findLast((message, index) => message.sequenceNumber === firstNumber + index);
}

/**
 * Returns the newest message that may count as seen. An event can overtake the page that holds the
 * messages before it, and those have not been displayed.
 */
export function findNewestGaplessMessage(
  thread: Pick<Thread, 'messages' | 'isLoaded'>,
): Message | undefined {
  return thread.isLoaded ? findLastContiguousMessage(thread.messages) : undefined;
}

function isContiguous(messages: Message[]): boolean {
  return findLastContiguousMessage(messages) === messages.at(-1);
}

/** Keeps older messages only if no gap hides between them and the page, and paging can go on. */
export function mergeNewestPage(thread: Thread, page: MessagePage): Thread {
  const messages = mergeMessages(thread.messages, page.items);
  const pageStartIndex = messages.findIndex(({ id }) => id === page.items.at(-1)?.id);
  const canContinuePaging = thread.nextCursor !== null || messages[0]?.sequenceNumber === 1;

  if (
    pageStartIndex > 0 &&
    canContinuePaging &&
    isContiguous(messages.slice(0, pageStartIndex + 1))
  ) {
    return { messages, nextCursor: thread.nextCursor, isLoaded: true };
  }
  return {
    messages: messages.slice(Math.max(pageStartIndex, 0)),
    nextCursor: page.nextCursor,
    isLoaded: true,
  };
}

export function mergeOlderPage(thread: Thread, page: MessagePage, cursor: string): Thread {
  // The thread restarted from a newer page while this one was in flight.
  if (cursor !== thread.nextCursor) return thread;
  const messages = mergeMessages(thread.messages, page.items);
  return { ...thread, messages, nextCursor: page.nextCursor };
}

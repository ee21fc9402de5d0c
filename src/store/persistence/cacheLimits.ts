import { createTransform } from 'redux-persist';

import type { ReadMarksState } from '../slices/readMarksSlice';
import type { ThreadsState } from '../slices/threadsSlice';
import type { TicketsState } from '../slices/ticketsSlice';
import type { Thread } from '../threadMerging';

// Android gives all AsyncStorage keys 6 MB together, and the cache must leave room for drafts.
const MAX_TICKET_COUNT = 500;
const MAX_READ_MARK_COUNT = 2000;
const MAX_MESSAGES_PER_THREAD = 50;
const MAX_THREADS_JSON_LENGTH = 600_000;

/** Stores `getStoredValue(state)` in place of one field of a slice. */
function limitField<State>(field: keyof State & string, getStoredValue: (state: State) => unknown) {
  return createTransform<unknown, unknown, State>(
    (_value, _field, state) => getStoredValue(state),
    null,
    { whitelist: [field] },
  );
}

function getRecentTicketIds(state: TicketsState): string[] {
  return state.recentIds.slice(0, MAX_TICKET_COUNT);
}

function keepNewestMessages(thread: Thread): Thread {
  if (thread.messages.length <= MAX_MESSAGES_PER_THREAD) return thread;
  return { ...thread, messages: thread.messages.slice(-MAX_MESSAGES_PER_THREAD), nextCursor: null };
}

function getRecentThreads(state: ThreadsState): Record<string, Thread> {
  const threads: Record<string, Thread> = {};
  let jsonLength = 0;
  for (const ticketId of state.recentIds) {
    const thread = state.byTicketId[ticketId];
    if (!thread?.isLoaded) continue;
    const storedThread = keepNewestMessages(thread);
    jsonLength += JSON.stringify(storedThread).length;
    if (jsonLength > MAX_THREADS_JSON_LENGTH) break;
    threads[ticketId] = storedThread;
  }
  return threads;
}

export const ticketLimits = [
  limitField<TicketsState>('recentIds', getRecentTicketIds),
  limitField<TicketsState>('entities', (state) =>
    Object.fromEntries(getRecentTicketIds(state).map((id) => [id, state.entities[id]])),
  ),
];

export const threadLimits = [
  limitField<ThreadsState>('recentIds', (state) => state.recentIds.slice(0, MAX_TICKET_COUNT)),
  limitField<ThreadsState>('byTicketId', getRecentThreads),
];

export const readMarkLimits = [
  limitField<ReadMarksState>('lastReadAt', (state) =>
    Object.fromEntries(
      Object.entries(state.lastReadAt)
        .sort(([, a], [, b]) => Date.parse(b) - Date.parse(a))
        .slice(0, MAX_READ_MARK_COUNT),
    ),
  ),
];

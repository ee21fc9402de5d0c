import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Message } from '@/api';

import { socketEventReceived, ticketsEvicted } from '../actions';
import { mergeMessages, mergeNewestPage, mergeOlderPage, type Thread } from '../threadMerging';

const { listMessages, retryMessage, sendMessage } = api.endpoints;

export type ThreadsState = {
  /** Holds only the tickets that were opened. */
  byTicketId: Record<string, Thread>;
  /** Most recently opened first. Decides which threads are kept for offline use. */
  recentIds: string[];
};

const initialState: ThreadsState = { byTicketId: {}, recentIds: [] };
const EMPTY_THREAD: Thread = { messages: [], nextCursor: null, isLoaded: false };

function addMessage(state: ThreadsState, message: Message): void {
  const thread = state.byTicketId[message.ticketId];
  if (thread) thread.messages = mergeMessages(thread.messages, [message]);
}

function removeThreads(state: ThreadsState, { payload: ticketIds }: PayloadAction<string[]>): void {
  for (const ticketId of ticketIds) delete state.byTicketId[ticketId];
  state.recentIds = state.recentIds.filter((ticketId) => ticketId in state.byTicketId);
}

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: { threadsRemoved: removeThreads },
  extraReducers: (builder) => {
    builder
      .addCase(socketEventReceived, (state, { payload: event }) => {
        if ('message' in event) addMessage(state, event.message);
      })
      .addCase(ticketsEvicted, removeThreads)
      .addMatcher(listMessages.matchPending, (state, { meta }) => {
        const { ticketId } = meta.arg.originalArgs;
        state.byTicketId[ticketId] ??= { ...EMPTY_THREAD };
        state.recentIds = [...new Set([ticketId, ...state.recentIds])];
      })
      .addMatcher(listMessages.matchFulfilled, (state, { meta, payload: page }) => {
        const { ticketId, cursor } = meta.arg.originalArgs;
        const thread = state.byTicketId[ticketId];
        if (!thread) return;
        state.byTicketId[ticketId] = cursor
          ? mergeOlderPage(thread, page, cursor)
          : mergeNewestPage(thread, page);
      })
      .addMatcher(
        isAnyOf(sendMessage.matchFulfilled, retryMessage.matchFulfilled),
        (state, action) => addMessage(state, action.payload),
      );
  },
  selectors: {
    selectThreadTicketIds: (state) => state.recentIds,
    selectThread: (state, ticketId: string) => state.byTicketId[ticketId] ?? EMPTY_THREAD,
    selectThreadMessages: (state, ticketId: string) =>
      (state.byTicketId[ticketId] ?? EMPTY_THREAD).messages,
  },
});

export const { threadsRemoved } = threadsSlice.actions;
export const { selectThread, selectThreadMessages, selectThreadTicketIds } = threadsSlice.selectors;

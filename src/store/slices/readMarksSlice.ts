import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ticketsEvicted } from '../actions';
import { getReceivedTickets, hasReceivedTickets } from '../receivedTickets';
import type { RootState } from '../types';

export type ReadMark = { ticketId: string; messageId: string; createdAt: string };

export type ReadMarksState = {
  /** The creation time of the newest message displayed, by ticket id. */
  lastReadAt: Record<string, string>;
  /** Marks that the server has not stored yet, by ticket id. */
  unsynced: Record<string, ReadMark>;
};

const initialState: ReadMarksState = { lastReadAt: {}, unsynced: {} };

function isLater(timestamp: string, otherTimestamp: string | undefined): boolean {
  return otherTimestamp === undefined || Date.parse(timestamp) > Date.parse(otherTimestamp);
}

export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState,
  reducers: {
    messageDisplayed(state, { payload: mark }: PayloadAction<ReadMark>) {
      if (!isLater(mark.createdAt, state.lastReadAt[mark.ticketId])) return;
      state.lastReadAt[mark.ticketId] = mark.createdAt;
      state.unsynced[mark.ticketId] = mark;
    },
    readMarkSettled(state, { payload: mark }: PayloadAction<ReadMark>) {
      if (state.unsynced[mark.ticketId]?.messageId === mark.messageId) {
        delete state.unsynced[mark.ticketId];
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(ticketsEvicted, (state, { payload: ticketIds }) => {
        for (const ticketId of ticketIds) {
          delete state.lastReadAt[ticketId];
          delete state.unsynced[ticketId];
        }
      })
      .addMatcher(hasReceivedTickets, (state, action) => {
        for (const { id, lastReadAt } of getReceivedTickets(action)) {
          if (lastReadAt && isLater(lastReadAt, state.lastReadAt[id])) {
            state.lastReadAt[id] = lastReadAt;
          }
        }
      });
  },
  selectors: {
    selectLastReadAt: (state, ticketId: string) => state.lastReadAt[ticketId] ?? null,
    selectUnsyncedReadMarks: (state) => state.unsynced,
  },
});

export const { messageDisplayed, readMarkSettled } = readMarksSlice.actions;
export const { selectLastReadAt, selectUnsyncedReadMarks } = readMarksSlice.selectors;

export function selectIsTicketUnread(state: RootState, ticketId: string): boolean {
  const ticket = state.tickets.entities[ticketId];
  if (!ticket || ticket.lastAuthorId === state.session.user?.id) return false;
  return isLater(ticket.lastMessageAt, state.readMarks.lastReadAt[ticketId]);
}

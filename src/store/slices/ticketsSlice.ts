import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Ticket } from '@/api';

import { ticketsEvicted } from '../actions';
import { getReceivedTickets, hasReceivedTickets, type ReceivedTicket } from '../receivedTickets';

type PendingEdit = { editId: string; ticketId: string; changes: Partial<Ticket> };

export type TicketsState = {
  /** The server's copy of each ticket. */
  entities: Record<string, Ticket>;
  /** Most recently received first. Decides which tickets are kept for offline use. */
  recentIds: string[];
  /** Shown over the server's copy until their requests settle, so a rollback is a removal. */
  pendingEdits: PendingEdit[];
  evictedIds: Record<string, true>;
};

const initialState: TicketsState = {
  entities: {},
  recentIds: [],
  pendingEdits: [],
  evictedIds: {},
};

function omitUserFields({ unread, lastReadAt, passage, ...ticket }: ReceivedTicket): Ticket {
  return ticket;
}

/** An unchanged ticket keeps its identity, so that a refetch re-renders no row. */
function shouldReplaceTicket(storedTicket: Ticket | undefined, ticket: Ticket): boolean {
  if (!storedTicket || ticket.version > storedTicket.version) return true;
  // Renaming a store or a colleague changes a ticket's fields but not its version.
  const { allowedStatuses } = storedTicket;
  return (
    ticket.version === storedTicket.version &&
    !shallowEqual(storedTicket, { ...ticket, allowedStatuses })
  );
}

const selectEditedTicket = createSelector(
  [
    (state: TicketsState, ticketId: string) => state.entities[ticketId],
    (state: TicketsState) => state.pendingEdits,
  ],
  (ticket, pendingEdits) =>
    ticket &&
    pendingEdits
      .filter((edit) => edit.ticketId === ticket.id)
      .reduce((editedTicket, edit) => ({ ...editedTicket, ...edit.changes }), ticket),
);

export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {
    editStarted(state, action: PayloadAction<PendingEdit>) {
      state.pendingEdits.push(action.payload);
    },
    editSettled(state, { payload: editId }: PayloadAction<string>) {
      state.pendingEdits = state.pendingEdits.filter((edit) => edit.editId !== editId);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(ticketsEvicted, (state, { payload: ticketIds }) => {
        for (const ticketId of ticketIds) {
          delete state.entities[ticketId];
          state.evictedIds[ticketId] = true;
        }
        state.recentIds = state.recentIds.filter((ticketId) => !state.evictedIds[ticketId]);
      })
      .addMatcher(hasReceivedTickets, (state, action) => {
        const tickets = getReceivedTickets(action).map(omitUserFields);
        for (const ticket of tickets) {
          if (shouldReplaceTicket(state.entities[ticket.id], ticket)) {
            state.entities[ticket.id] = ticket;
          }
          delete state.evictedIds[ticket.id];
        }
        state.recentIds = [...new Set([...tickets.map(({ id }) => id), ...state.recentIds])];
      });
  },
  selectors: {
    selectTicketById: (state, ticketId: string) => selectEditedTicket(state, ticketId),
    selectStoredTickets: (state) => state.entities,
    selectIsTicketEvicted: (state, ticketId: string) => ticketId in state.evictedIds,
  },
});

export const { editSettled, editStarted } = ticketsSlice.actions;
export const { selectIsTicketEvicted, selectStoredTickets, selectTicketById } =
  ticketsSlice.selectors;

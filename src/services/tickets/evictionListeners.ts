import { isAnyOf } from '@reduxjs/toolkit';

import { api, getProblem } from '@/api';
import { sessionStarted, socketEventReceived, ticketsEvicted } from '@/store/actions';
import { selectThreadTicketIds, threadsRemoved } from '@/store/slices/threadsSlice';
import { selectStoredTickets } from '@/store/slices/ticketsSlice';
import type { AppStartListening } from '@/store/types';

const { assignTicket, getMe, getTicket, listMessages, sendMessage, updateTicket } = api.endpoints;

export function addEvictionListeners(startAppListening: AppStartListening): void {
  startAppListening({
    actionCreator: socketEventReceived,
    effect: ({ payload: event }, { dispatch }) => {
      if (event.type === 'ticket.removed') dispatch(ticketsEvicted([event.ticketId]));
    },
  });

  const isTicketRequestRejected = isAnyOf(
    getTicket.matchRejected,
    listMessages.matchRejected,
    updateTicket.matchRejected,
    assignTicket.matchRejected,
    sendMessage.matchRejected,
  );
  startAppListening({
    predicate: isTicketRequestRejected,
    effect: (action, { dispatch }) => {
      if (getProblem(action.payload)?.code === 'not_found') {
        dispatch(ticketsEvicted([action.meta.arg.originalArgs.ticketId]));
      }
    },
  });

  // A stored thread can outlast its ticket, which alone names the store that access depends on.
  startAppListening({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch, getState }) => {
      const tickets = selectStoredTickets(getState());
      dispatch(threadsRemoved(selectThreadTicketIds(getState()).filter((id) => !(id in tickets))));
    },
  });

  startAppListening({
    matcher: getMe.matchFulfilled,
    effect: ({ payload: user }, { dispatch, getState }) => {
      const storeIds = new Set(user.stores.map((store) => store.id));
      const ticketIds = Object.values(selectStoredTickets(getState()))
        .filter((ticket) => !storeIds.has(ticket.storeId))
        .map((ticket) => ticket.id);
      if (ticketIds.length > 0) dispatch(ticketsEvicted(ticketIds));
    },
  });
}

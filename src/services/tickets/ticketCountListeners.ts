import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '@/api';
import { socketEventReceived, ticketsEvicted } from '@/store/actions';
import type { AppStartListening } from '@/store/types';

const THROTTLE_MS = 500;

const { assignTicket, markTicketRead, sendMessage, updateTicket } = api.endpoints;

const isOwnChange = isAnyOf(
  updateTicket.matchFulfilled,
  assignTicket.matchFulfilled,
  sendMessage.matchFulfilled,
  markTicketRead.matchFulfilled,
  ticketsEvicted,
);

function canChangeCounts(action: UnknownAction): boolean {
  return isOwnChange(action) || (socketEventReceived.match(action) && 'ticket' in action.payload);
}

export function addTicketCountListeners(startAppListening: AppStartListening): void {
  startAppListening({
    predicate: canChangeCounts,
    effect: async (_action, { delay, dispatch, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(THROTTLE_MS);
      subscribe();
      dispatch(api.util.invalidateTags(['TicketCounts']));
    },
  });
}

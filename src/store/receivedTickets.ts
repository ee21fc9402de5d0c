import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { api, type Ticket, type TicketListItem, type UserTicket } from '@/api';

import { socketEventReceived } from './actions';

const { assignTicket, getTicket, listRelatedTickets, listTickets, updateTicket } = api.endpoints;

const isTicketResponse = isAnyOf(
  getTicket.matchFulfilled,
  updateTicket.matchFulfilled,
  assignTicket.matchFulfilled,
);

export type ReceivedTicket = Ticket &
  Partial<Pick<TicketListItem, 'passage'> & Pick<UserTicket, 'unread' | 'lastReadAt'>>;

/** Returns the tickets that a response or socket event carries. */
export function getReceivedTickets(action: UnknownAction): ReceivedTicket[] {
  if (isTicketResponse(action)) return [action.payload];
  if (listTickets.matchFulfilled(action)) return action.payload.items;
  if (listRelatedTickets.matchFulfilled(action)) {
    return [...action.payload.unresolved, ...action.payload.resolved].map((item) => item.ticket);
  }
  if (socketEventReceived.match(action) && 'ticket' in action.payload) {
    return [action.payload.ticket];
  }
  return [];
}

export function hasReceivedTickets(action: UnknownAction): boolean {
  return getReceivedTickets(action).length > 0;
}

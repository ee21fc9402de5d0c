import { type Ticket, useListTicketsQuery } from '@/api';
import { STATUSES } from '@/constants/tickets';

/** Returns the most recently active tickets of the same store, in any status. */
export function useOtherTickets(ticket: Ticket) {
  const query = useListTicketsQuery({ storeId: [ticket.storeId], status: STATUSES });
  return { query, tickets: query.currentData?.items.filter(({ id }) => id !== ticket.id) };
}

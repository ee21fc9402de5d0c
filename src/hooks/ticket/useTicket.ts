import { useGetTicketQuery } from '@/api';
import { useAppSelector } from '@/store/hooks';
import { selectIsTicketEvicted, selectTicketById } from '@/store/slices/ticketsSlice';

/** Returns the stored ticket at once, and refreshes it. */
export function useTicket(ticketId: string) {
  const { error, isFetching, refetch } = useGetTicketQuery({ ticketId });
  const ticket = useAppSelector((state) => selectTicketById(state, ticketId));
  const isUnavailable = useAppSelector((state) => selectIsTicketEvicted(state, ticketId));

  return { ticket, isLoading: !ticket && isFetching, isUnavailable, error, refetch };
}

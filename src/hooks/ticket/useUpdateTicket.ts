import { useCallback } from 'react';

import { type TicketChanges, updateTicket } from '@/services/tickets/ticketEdits';
import { useAppDispatch } from '@/store/hooks';

export function useUpdateTicket() {
  const dispatch = useAppDispatch();
  return useCallback(
    (ticketId: string, changes: TicketChanges) => dispatch(updateTicket(ticketId, changes)),
    [dispatch],
  );
}

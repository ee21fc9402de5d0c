import { useCallback } from 'react';

import { type AssigneeChange, assignTicket } from '@/services/tickets/ticketEdits';
import { useAppDispatch } from '@/store/hooks';

export function useAssignTicket() {
  const dispatch = useAppDispatch();
  return useCallback(
    (ticketId: string, change: AssigneeChange) => dispatch(assignTicket(ticketId, change)),
    [dispatch],
  );
}

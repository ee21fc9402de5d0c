import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { type AssigneeOption, type Ticket, useListAssigneeOptionsQuery } from '@/api';
import { assignTicket } from '@/services/tickets/ticketEdits';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

export function useAssigneeOptions(ticket: Ticket, isVisible: boolean) {
  const user = useAppSelector(selectCurrentUser);
  const dispatch = useAppDispatch();
  const query = useListAssigneeOptionsQuery(isVisible ? { ticketId: ticket.id } : skipToken);
  const isLead = user?.role === 'lead';

  // A claim that lands while the sheet is open must end in a 409, not in an accidental takeover.
  const [expectedAssigneeId, setExpectedAssigneeId] = useState(ticket.assigneeId);
  if (!isVisible && expectedAssigneeId !== ticket.assigneeId) {
    setExpectedAssigneeId(ticket.assigneeId);
  }

  // An agent's one option depends on the assignee, so a cached one may be the opposite action.
  const isStale = !isLead && (query.isFetching || query.isError);

  function selectOption({ assigneeId, name }: AssigneeOption): void {
    if (!isVisible || assigneeId === ticket.assigneeId) return;
    const assigneeName = assigneeId === null ? null : name;
    void dispatch(assignTicket(ticket.id, { assigneeId, assigneeName, expectedAssigneeId }));
  }

  return {
    query,
    options: isStale ? undefined : query.data?.items,
    userId: user?.id,
    isLead,
    selectOption,
  };
}

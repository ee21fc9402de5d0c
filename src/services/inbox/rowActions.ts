import { nanoid } from '@reduxjs/toolkit';

import type { Ticket } from '@/api';
import { assignTicket, updateTicket } from '@/services/tickets/ticketEdits';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import { editSettled, editStarted, selectTicketById } from '@/store/slices/ticketsSlice';
import type { AppThunk } from '@/store/types';
import { showToast, showUndoToast } from '@/utils/toast';

export type RowAction = 'take' | 'resolve';

export function isFinished({ status }: Ticket): boolean {
  return status === 'resolved' || status === 'closed';
}

/** A colleague's ticket is taken from the Assign sheet, which names who has it, never by a swipe. */
export function getRowActions(ticket: Ticket): RowAction[] {
  if (isFinished(ticket)) {
    return [];
  }
  const actions: RowAction[] = ticket.assigneeId === null ? ['take'] : [];
  return ticket.allowedStatuses.includes('resolved') ? [...actions, 'resolve'] : actions;
}

interface DeferredEdit {
  ticketId: string;
  changes: Partial<Ticket>;
  message: string;
  sendRequest: () => void;
}

/**
 * Displays the changes at once, and sends the request when Undo expires. It cannot be sent first and
 * reverted, because no ticket may return to `new`. Returns the function that sends it early.
 */
const deferEdit =
  ({ ticketId, changes, message, sendRequest }: DeferredEdit): AppThunk<() => void> =>
  (dispatch) => {
    const editId = nanoid();
    dispatch(editStarted({ editId, ticketId, changes }));
    return showUndoToast({
      message,
      onUndo: () => dispatch(editSettled(editId)),
      onExpire: () => {
        sendRequest();
        dispatch(editSettled(editId));
      },
    });
  };

export const takeTicketWithUndo =
  (ticket: Ticket): AppThunk<() => void> =>
  (dispatch, getState) => {
    const user = selectCurrentUser(getState());
    const changes = { assigneeId: user?.id ?? null, assigneeName: user?.name ?? null };
    return dispatch(
      deferEdit({
        ticketId: ticket.id,
        changes,
        message: `#${ticket.number} assigned to you`,
        sendRequest: () =>
          void dispatch(assignTicket(ticket.id, { ...changes, expectedAssigneeId: null })),
      }),
    );
  };

export const resolveTicketWithUndo =
  (ticket: Ticket): AppThunk<() => void> =>
  (dispatch, getState) => {
    const changes = { status: 'resolved' } as const;

    function sendRequest(): void {
      const currentTicket = selectTicketById(getState(), ticket.id);
      if (currentTicket?.lastMessageAt === ticket.lastMessageAt) {
        void dispatch(updateTicket(ticket.id, changes));
      } else if (currentTicket) {
        showToast(`#${ticket.number} has a new message, so it wasn't resolved`);
      }
    }

    const message = `#${ticket.number} resolved`;
    return dispatch(deferEdit({ ticketId: ticket.id, changes, message, sendRequest }));
  };

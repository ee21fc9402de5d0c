import { nanoid } from '@reduxjs/toolkit';

import { api, getErrorMessage, getProblem, type Ticket } from '@/api';
import { showToast } from '@/utils/toast';
import { editSettled, editStarted, selectTicketById } from '@/store/slices/ticketsSlice';
import type { AppThunk } from '@/store/types';

/** The names are displayed until the server answers; only the ids are sent. */
export type TicketChanges = Partial<
  Pick<
    Ticket,
    'status' | 'priority' | 'subject' | 'storeId' | 'storeName' | 'requesterId' | 'requesterName'
  >
>;

type AssigneeChange = Pick<Ticket, 'assigneeId' | 'assigneeName'> & {
  /** The assignee that the user saw when choosing. Defaults to the displayed one. */
  expectedAssigneeId?: string | null;
};

const applyOptimistically =
  (
    ticketId: string,
    changes: Partial<Ticket>,
    request: Promise<{ error?: unknown }>,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const editId = nanoid();
    dispatch(editStarted({ editId, ticketId, changes }));
    const { error } = await request;
    dispatch(editSettled(editId));
    if (!error) return true;

    showToast(getErrorMessage(error, "Couldn't save the change. Try again."), { tone: 'error' });
    if (getProblem(error)?.status === 409) {
      dispatch(api.util.prefetch('getTicket', { ticketId }, { force: true }));
    }
    return false;
  };

/** Resolves with whether the server accepted the changes. */
export const updateTicket =
  (ticketId: string, changes: TicketChanges): AppThunk<Promise<boolean>> =>
  (dispatch) => {
    const { storeName, requesterName, ...ticketUpdate } = changes;
    const request = dispatch(
      api.endpoints.updateTicket.initiate({ ticketId, ticketUpdate }, { track: false }),
    );
    return dispatch(applyOptimistically(ticketId, changes, request));
  };

/** Resolves with whether the server accepted the change. */
export const assignTicket =
  (ticketId: string, change: AssigneeChange): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const {
      assigneeId,
      assigneeName,
      expectedAssigneeId = selectTicketById(getState(), ticketId)?.assigneeId,
    } = change;
    const request = dispatch(
      api.endpoints.assignTicket.initiate(
        { ticketId, assigneeUpdate: { assigneeId, expectedAssigneeId } },
        { track: false },
      ),
    );
    return dispatch(applyOptimistically(ticketId, { assigneeId, assigneeName }, request));
  };

import { api } from '@/api';
import { refetchThread } from '@/services/thread/refetchThread';
import { resyncRequested, sessionEnded, ticketsEvicted } from '@/store/actions';
import { messageDisplayed } from '@/store/slices/readMarksSlice';
import { selectCurrentUser, selectIsSignedIn } from '@/store/slices/sessionSlice';
import { selectThreadMessages } from '@/store/slices/threadsSlice';
import type { AppStartListening, AppThunk } from '@/store/types';

// A return to the foreground resyncs twice: at once, and when the socket connects.
export const READ_CHECK_DELAY_MS = 1000;

const dismissTicketNotifications =
  (ticketIds: string[]): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { notifications }) =>
    notifications.dismissNotifications((ticketId) => ticketIds.some((id) => id === ticketId));

/** Asks the server, because the ticket may have been read on another device and left every list. */
const checkIsTicketRead =
  (ticketId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { data: ticket, error } = await dispatch(
      api.endpoints.getTicket.initiate({ ticketId }, { forceRefetch: true, subscribe: false }),
    );
    if (error || !ticket?.lastReadAt || ticket.unread || ticket.hasFailedDelivery) return false;

    // An assignment is pushed too, but its system message does not make the ticket unread.
    await dispatch(refetchThread(ticketId));
    const userId = selectCurrentUser(getState())?.id;
    const newestMessage = selectThreadMessages(getState(), ticketId).findLast(
      ({ authorId }) => authorId !== userId,
    );
    return !!newestMessage && Date.parse(newestMessage.createdAt) <= Date.parse(ticket.lastReadAt);
  };

export function addDismissalListeners(startAppListening: AppStartListening): void {
  startAppListening({
    actionCreator: messageDisplayed,
    effect: ({ payload: mark }, { dispatch }) =>
      dispatch(dismissTicketNotifications([mark.ticketId])),
  });

  startAppListening({
    actionCreator: ticketsEvicted,
    effect: ({ payload: ticketIds }, { dispatch }) =>
      dispatch(dismissTicketNotifications(ticketIds)),
  });

  startAppListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => extra.notifications.dismissNotifications(() => true),
  });

  startAppListening({
    actionCreator: resyncRequested,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, extra, getState, pause }) => {
      cancelActiveListeners();
      await delay(READ_CHECK_DELAY_MS);
      for (const ticketId of new Set(await pause(extra.notifications.getPresentedTicketIds()))) {
        if (!selectIsSignedIn(getState())) return;
        const isRead = await pause(dispatch(checkIsTicketRead(ticketId)));
        if (isRead) await dispatch(dismissTicketNotifications([ticketId]));
      }
    },
  });
}

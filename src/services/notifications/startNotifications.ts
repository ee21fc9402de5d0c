import { navigationRef } from '@/navigation/navigationRef';
import { sessionEnded } from '@/store/actions';
import { addAppListener } from '@/store/hooks';
import { notificationTapped } from '@/store/slices/notificationsSlice';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/types';

import { sendDeviceToken } from './notificationThunks';

function getVisibleTicketId(): string | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'TicketDetail'
    ? (route.params as { ticketId: string }).ticketId
    : undefined;
}

/** Follows pushes, taps and token rotation. Returns the function that stops it. */
export const startNotifications =
  (): AppThunk<() => void> =>
  (dispatch, getState, { notifications }) => {
    notifications.setForegroundFilter(
      (ticketId) => selectIsSignedIn(getState()) && ticketId !== getVisibleTicketId(),
    );

    // A tap can open its ticket before the app learns that the session has expired.
    dispatch(
      addAppListener({
        actionCreator: sessionEnded,
        effect: ({ payload: reason }) => {
          const ticketId = getVisibleTicketId();
          if (reason === 'expired' && ticketId) dispatch(notificationTapped(ticketId));
        },
      }),
    );

    const unsubscribeFunctions = [
      notifications.addTapListener((ticketId) => dispatch(notificationTapped(ticketId))),
      notifications.addTokenListener((token) => void dispatch(sendDeviceToken(token))),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };

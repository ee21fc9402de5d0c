import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/api';
import { resyncRequested, sessionEnded, sessionStarted, ticketsEvicted } from '@/store/actions';
import { appStateChanged } from '@/store/slices/connectionSlice';
import { selectIsDeviceRegistered } from '@/store/slices/notificationsSlice';
import { messageDisplayed } from '@/store/slices/readMarksSlice';
import { selectUnreadCount } from '@/store/slices/referenceDataSlice';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import type { AppStartListening } from '@/store/types';

import { checkPermission, registerDevice } from './notificationThunks';

export function addNotificationListeners(startAppListening: AppStartListening): void {
  startAppListening({
    matcher: isAnyOf(sessionStarted, appStateChanged),
    effect: (_action, { dispatch }) => dispatch(checkPermission()),
  });

  startAppListening({
    matcher: isAnyOf(sessionStarted, resyncRequested),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState()) && !selectIsDeviceRegistered(getState())) {
        await dispatch(registerDevice());
      }
    },
  });

  startAppListening({
    matcher: isAnyOf(api.endpoints.getTicketCounts.matchFulfilled, sessionEnded),
    effect: (_action, { extra, getState }) =>
      extra.notifications.setBadgeCount(selectUnreadCount(getState())),
  });

  startAppListening({
    actionCreator: messageDisplayed,
    effect: ({ payload: mark }, { extra }) =>
      extra.notifications.dismissNotifications((ticketId) => ticketId === mark.ticketId),
  });

  startAppListening({
    actionCreator: ticketsEvicted,
    effect: ({ payload: ticketIds }, { extra }) =>
      extra.notifications.dismissNotifications((ticketId) =>
        ticketIds.some((id) => id === ticketId),
      ),
  });

  startAppListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => extra.notifications.dismissNotifications(() => true),
  });
}

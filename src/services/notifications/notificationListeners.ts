import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/api';
import { resyncRequested, sessionEnded, sessionStarted } from '@/store/actions';
import { appStateChanged } from '@/store/slices/connectionSlice';
import { selectIsDeviceRegistered } from '@/store/slices/notificationsSlice';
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
}

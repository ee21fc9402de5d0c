import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api';
import type { NotificationPermission } from '@/services/adapters/notifications';

import { sessionEnded } from '../actions';

type NotificationsState = {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  isPromptDismissed: boolean;
  isDeviceRegistered: boolean;
  /** The ticket to open as soon as a user is signed in. */
  tappedTicketId: string | null;
};

const initialState: NotificationsState = {
  permission: null,
  isPromptDismissed: false,
  isDeviceRegistered: false,
  tappedTicketId: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    promptDismissed(state) {
      state.isPromptDismissed = true;
    },
    notificationTapped(state, { payload: ticketId }: PayloadAction<string>) {
      state.tappedTicketId = ticketId;
    },
    tappedTicketOpened(state) {
      state.tappedTicketId = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, (state) => {
        state.isPromptDismissed = false;
        state.isDeviceRegistered = false;
      })
      .addMatcher(api.endpoints.registerDevice.matchPending, (state) => {
        state.isDeviceRegistered = false;
      })
      .addMatcher(api.endpoints.registerDevice.matchFulfilled, (state) => {
        state.isDeviceRegistered = true;
      });
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectShouldShowPrompt: (state) =>
      state.permission === 'undetermined' && !state.isPromptDismissed,
    selectIsDeviceRegistered: (state) => state.isDeviceRegistered,
    selectTappedTicketId: (state) => state.tappedTicketId,
  },
});

export const { notificationTapped, permissionChecked, promptDismissed, tappedTicketOpened } =
  notificationsSlice.actions;
export const {
  selectIsDeviceRegistered,
  selectNotificationPermission,
  selectShouldShowPrompt,
  selectTappedTicketId,
} = notificationsSlice.selectors;

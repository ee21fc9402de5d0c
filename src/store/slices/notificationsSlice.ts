import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type NotificationPrefs } from '@/api';
import type { NotificationPermission } from '@/services/adapters/notifications';

import { sessionEnded } from '../actions';

type NotificationsState = {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  isPromptDismissed: boolean;
  isDeviceRegistered: boolean;
  /** The ticket to open as soon as a user is signed in. */
  tappedTicketId: string | null;
  /** Shown over the server's preferences until their request settles. */
  unsavedPrefs: Partial<NotificationPrefs>;
};

const initialState: NotificationsState = {
  permission: null,
  isPromptDismissed: false,
  isDeviceRegistered: false,
  tappedTicketId: null,
  unsavedPrefs: {},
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
    prefsChanged(state, action: PayloadAction<Partial<NotificationPrefs>>) {
      Object.assign(state.unsavedPrefs, action.payload);
    },
    prefsChangesSettled(state, { payload: changes }: PayloadAction<Partial<NotificationPrefs>>) {
      for (const field of Object.keys(changes) as (keyof NotificationPrefs)[]) {
        if (state.unsavedPrefs[field] === changes[field]) delete state.unsavedPrefs[field];
      }
    },
    tappedTicketOpened(state) {
      state.tappedTicketId = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, (state) => {
        state.unsavedPrefs = {};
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
    selectUnsavedPrefs: (state) => state.unsavedPrefs,
    selectTappedTicketId: (state) => state.tappedTicketId,
  },
});

export const {
  notificationTapped,
  permissionChecked,
  prefsChanged,
  prefsChangesSettled,
  promptDismissed,
  tappedTicketOpened,
} = notificationsSlice.actions;
export const {
  selectIsDeviceRegistered,
  selectNotificationPermission,
  selectShouldShowPrompt,
  selectTappedTicketId,
  selectUnsavedPrefs,
} = notificationsSlice.selectors;

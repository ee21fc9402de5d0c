import { createSlice } from '@reduxjs/toolkit';

import {
  api,
  type GetNotificationPrefsApiResponse,
  type ListSavedRepliesApiResponse,
  type ListSavedViewsApiResponse,
  type ListStaffApiResponse,
} from '@/api';

const { getNotificationPrefs, getTicketCounts, listSavedReplies, listSavedViews, listStaff } =
  api.endpoints;

type ReferenceDataState = {
  savedViews?: ListSavedViewsApiResponse;
  savedReplies?: ListSavedRepliesApiResponse;
  staff?: ListStaffApiResponse;
  notificationPrefs?: GetNotificationPrefsApiResponse;
  unreadCount: number;
};

const initialState: ReferenceDataState = { unreadCount: 0 };

/** The last response of each query that must also work after an offline launch. */
export const referenceDataSlice = createSlice({
  name: 'referenceData',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(listSavedViews.matchFulfilled, (state, action) => {
        state.savedViews = action.payload;
      })
      .addMatcher(listSavedReplies.matchFulfilled, (state, action) => {
        state.savedReplies = action.payload;
      })
      .addMatcher(listStaff.matchFulfilled, (state, action) => {
        state.staff = action.payload;
      })
      .addMatcher(getNotificationPrefs.matchFulfilled, (state, action) => {
        state.notificationPrefs = action.payload;
      })
      .addMatcher(getTicketCounts.matchFulfilled, (state, action) => {
        state.unreadCount = action.payload.unread;
      });
  },
  selectors: {
    selectReferenceData: (state) => state,
    selectUnreadCount: (state) => state.unreadCount,
  },
});

export const { selectReferenceData, selectUnreadCount } = referenceDataSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../types';

/** The unsent text of each reply to several tickets, by the ticket that it was started from. */
type GroupReplyDraftsState = Record<string, string>;

const initialState: GroupReplyDraftsState = {};

export const groupReplyDraftsSlice = createSlice({
  name: 'groupReplyDrafts',
  initialState,
  reducers: {
    groupReplyEdited(state, { payload }: PayloadAction<{ ticketId: string; body: string }>) {
      if (payload.body === '') delete state[payload.ticketId];
      else state[payload.ticketId] = payload.body;
    },
  },
});

export const { groupReplyEdited } = groupReplyDraftsSlice.actions;

export const selectGroupReplyBody = (state: RootState, ticketId: string): string =>
  state.composer.groupReplyDrafts[ticketId] ?? '';

export const selectHasGroupReplyDraft = (state: RootState): boolean =>
  Object.keys(state.composer.groupReplyDrafts).length > 0;

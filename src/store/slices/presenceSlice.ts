import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { socketEventReceived } from '../actions';
import { socketStatusChanged } from './connectionSlice';

export type Activity = 'viewing' | 'replying';
export type Viewer = { ticketId: string; userId: string; userName: string; activity: Activity };
type ViewerKey = Pick<Viewer, 'ticketId' | 'userId'>;

type PresenceState = { viewers: Viewer[] };

const initialState: PresenceState = { viewers: [] };

export function isSameViewer(viewer: ViewerKey, otherViewer: ViewerKey): boolean {
  return viewer.ticketId === otherViewer.ticketId && viewer.userId === otherViewer.userId;
}

function removeViewer(state: PresenceState, key: ViewerKey): void {
  state.viewers = state.viewers.filter((viewer) => !isSameViewer(viewer, key));
}

/** Tells colleagues, over the socket, what this user is doing on a ticket. */
export const presenceAnnounced = createAction<{ ticketId: string; activity: Activity | 'left' }>(
  'presence/announced',
);

export const presenceSlice = createSlice({
  name: 'presence',
  initialState,
  reducers: {
    viewerExpired: (state, action: PayloadAction<ViewerKey>) => removeViewer(state, action.payload),
  },
  extraReducers: (builder) => {
    builder
      .addCase(socketStatusChanged, () => initialState)
      .addCase(socketEventReceived, (state, { payload: event }) => {
        if (event.type !== 'presence.changed') return;
        const { ticketId, userId, userName, activity } = event;
        const knownViewer = state.viewers.find((viewer) => isSameViewer(viewer, event));
        if (activity === 'left') removeViewer(state, event);
        else if (knownViewer) knownViewer.activity = activity;
        else state.viewers.push({ ticketId, userId, userName, activity });
      });
  },
  selectors: {
    selectViewers: createSelector(
      [(state: PresenceState) => state.viewers, (_state, ticketId: string) => ticketId],
      (viewers, ticketId) => viewers.filter((viewer) => viewer.ticketId === ticketId),
    ),
  },
});

export const { viewerExpired } = presenceSlice.actions;
export const { selectViewers } = presenceSlice.selectors;

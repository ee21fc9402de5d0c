import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { resyncRequested, sessionStarted } from '@/store/actions';
import { appStateChanged, selectIsOnline } from '@/store/slices/connectionSlice';
import { draftEdited, selectDraft } from '@/store/slices/draftsSlice';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import { draftSubmitted, messageMovedToDraft } from '@/store/slices/unsentMessagesSlice';
import type { AppStartListening, AppThunk } from '@/store/types';

import { pullDrafts, pushDraft, pushDrafts } from './draftRequests';

export const AUTOSAVE_DELAY_MS = 800;

/** No socket event announces a draft, so a composer asks when it opens. */
export const draftSyncRequested = createAction('drafts/syncRequested');

const isDraftEdit = isAnyOf(draftEdited, draftSubmitted, messageMovedToDraft);

export function addDraftSyncListeners(startAppListening: AppStartListening): void {
  // Tasks run one at a time, because a list that was read before a save would undo that save.
  let queue = Promise.resolve();
  const enqueue =
    (task: AppThunk<Promise<void>>): AppThunk<Promise<void>> =>
    (dispatch, getState) => {
      const canSync = () => selectIsSignedIn(getState()) && selectIsOnline(getState());
      queue = queue.then(() => (canSync() ? dispatch(task) : undefined));
      return queue;
    };

  startAppListening({
    matcher: isDraftEdit,
    effect: async ({ payload: { ticketId } }, { delay, dispatch, getState }) => {
      const getVersion = () => selectDraft(getState(), ticketId).updatedAtMs;
      const version = getVersion();
      await delay(AUTOSAVE_DELAY_MS);
      if (getVersion() === version) await dispatch(enqueue(pushDraft(ticketId)));
    },
  });

  // Timers stop in the background, so the autosave delay would not end.
  startAppListening({
    actionCreator: appStateChanged,
    effect: async ({ payload: { isForeground } }, { dispatch }) => {
      if (!isForeground) await dispatch(enqueue(pushDrafts()));
    },
  });

  startAppListening({
    matcher: isAnyOf(sessionStarted, resyncRequested, draftSyncRequested),
    effect: async (_action, { dispatch }) => {
      await dispatch(enqueue(pullDrafts()));
      await dispatch(enqueue(pushDrafts()));
    },
  });
}

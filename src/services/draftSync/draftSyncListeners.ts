import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { resyncRequested, sessionStarted, socketEventReceived } from '@/store/actions';
import { appStateChanged, selectIsOnline } from '@/store/slices/connectionSlice';
import { draftEdited, selectDraft, selectHasDraft } from '@/store/slices/draftsSlice';
import { selectCurrentUser, selectIsSignedIn } from '@/store/slices/sessionSlice';
import { draftSubmitted, messageMovedToDraft } from '@/store/slices/unsentMessagesSlice';
import type { AppStartListening, AppThunk, RootState } from '@/store/types';

import { pullDrafts, pushDraft, pushDrafts } from './draftRequests';

export const AUTOSAVE_DELAY_MS = 800;

/** No socket event announces a draft, so a composer asks when it opens. */
export const draftSyncRequested = createAction('drafts/syncRequested');

const isDraftEdit = isAnyOf(draftEdited, draftSubmitted, messageMovedToDraft);
const isSyncTrigger = isAnyOf(sessionStarted, resyncRequested, draftSyncRequested);

/** The user may have sent this draft from another device, and it must not stay here to send. */
function isOwnMessageOnDraft(action: UnknownAction, state: RootState): boolean {
  if (!socketEventReceived.match(action) || action.payload.type !== 'message.created') return false;
  const { authorId, ticketId } = action.payload.message;
  return authorId === selectCurrentUser(state)?.id && selectHasDraft(state, ticketId);
}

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
    predicate: (action, state) => isSyncTrigger(action) || isOwnMessageOnDraft(action, state),
    effect: async (_action, { dispatch }) => {
      await dispatch(enqueue(pullDrafts()));
      await dispatch(enqueue(pushDrafts()));
    },
  });
}

import { api, getProblem } from '@/api';
import { isDraftSynced } from '@/store/draftMerging';
import { selectDraft, selectDrafts } from '@/store/slices/draftsSlice';
import type { AppThunk } from '@/store/types';

// A save is repeated after a conflict, and after losing to a device whose clock is ahead.
const MAX_SAVE_ATTEMPT_COUNT = 3;

const formatTime = (timeMs: number) => new Date(timeMs).toISOString();

/** The drafts slice merges the response. */
export const pullDrafts = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(
    api.endpoints.listDrafts.initiate(undefined, { forceRefetch: true, subscribe: false }),
  );
};

/** A draft that cannot be saved stays unsynced until the next edit or resync. */
export const pushDraft =
  (ticketId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (let attempt = 0; attempt < MAX_SAVE_ATTEMPT_COUNT; attempt += 1) {
      const draft = selectDraft(getState(), ticketId);
      if (isDraftSynced(draft)) return;

      const draftUpdate = {
        body: draft.body,
        kind: draft.kind,
        aiAssisted: draft.aiAssisted,
        updatedAt: formatTime(draft.updatedAtMs),
        baseUpdatedAt: draft.syncedAtMs ? formatTime(draft.syncedAtMs) : null,
      };
      const { error } = await dispatch(
        api.endpoints.saveDraft.initiate({ ticketId, draftUpdate }, { track: false }),
      );
      if (getProblem(error)?.code === 'draft_changed') await dispatch(pullDrafts());
      else if (error) return;
    }
  };

export const pushDrafts = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const ticketIds = Object.keys(selectDrafts(getState()));
  await Promise.all(ticketIds.map((ticketId) => dispatch(pushDraft(ticketId))));
};

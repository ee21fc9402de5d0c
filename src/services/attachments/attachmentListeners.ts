import { isAnyOf } from '@reduxjs/toolkit';

import { sessionEnded, ticketsEvicted } from '@/store/actions';
import { selectDrafts } from '@/store/slices/draftsSlice';
import { selectUnsentMessages } from '@/store/slices/unsentMessagesSlice';
import { uploadsDiscarded } from '@/store/slices/uploadsSlice';
import type { AppStartListening, RootState } from '@/store/types';

function getAttachmentIds(state: RootState): string[] {
  return [...Object.values(selectDrafts(state)), ...selectUnsentMessages(state)].flatMap(
    ({ attachments }) => attachments.map(({ id }) => id),
  );
}

export function addAttachmentListeners(startAppListening: AppStartListening): void {
  // A copy is kept until no draft or unsent message refers to it.
  startAppListening({
    predicate: (_action, state, previousState) => state.composer !== previousState.composer,
    effect: async (_action, { dispatch, extra, getOriginalState, getState }) => {
      const currentIds = getAttachmentIds(getState());
      const releasedIds = getAttachmentIds(getOriginalState()).filter(
        (id) => !currentIds.includes(id),
      );
      if (releasedIds.length === 0) return;
      dispatch(uploadsDiscarded(releasedIds));
      await Promise.all(releasedIds.map((id) => extra.files.deleteCopy(id)));
    },
  });

  // The image cache cannot be cleared for one ticket, and an eviction is rare.
  startAppListening({
    matcher: isAnyOf(sessionEnded, ticketsEvicted),
    effect: (_action, { extra }) => extra.files.deleteDownloads(),
  });
}

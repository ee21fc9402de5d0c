import { selectDraft, selectHasDraft } from '@/store/slices/draftsSlice';
import { messageMovedToDraft, selectUnsentMessage } from '@/store/slices/unsentMessagesSlice';
import type { AppThunk } from '@/store/types';
import { showToast } from '@/utils/toast';

/** Moves a failed or held message into the ticket's draft, before any text that is there. */
export const moveToComposer =
  (clientMessageId: string): AppThunk =>
  (dispatch, getState) => {
    const message = selectUnsentMessage(getState(), clientMessageId);
    if (!message || message.state === 'sending') return;

    // A draft has one kind and one id. Dropping an id could send its text a second time.
    const draft = selectDraft(getState(), message.ticketId);
    const canJoinDraft = draft.kind === message.kind && draft.clientMessageId === null;
    if (selectHasDraft(getState(), message.ticketId) && !canJoinDraft) {
      showToast("Send or clear what you're writing first.");
      return;
    }
    dispatch(messageMovedToDraft(message));
  };

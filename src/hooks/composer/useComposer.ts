import { useEffect, useRef } from 'react';

import type { MessageKind, Ticket } from '@/api';
import { draftSyncRequested } from '@/services/draftSync/draftSyncListeners';
import { canSendMessage } from '@/services/sending/rules';
import { submitDraft } from '@/services/sending/submitMessage';
import type { SendOptions } from '@/store/draftMerging';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { draftEdited, selectDraft, sendOptionsChanged } from '@/store/slices/draftsSlice';
import { playErrorHaptic, playLightHaptic } from '@/utils/haptics';
import { joinTexts } from '@/utils/text';
import { showToast } from '@/utils/toast';

export function useComposer(ticket: Ticket, lastSeenMessageId: string | undefined) {
  const ticketId = ticket.id;
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, ticketId));
  const isOnline = useAppSelector(selectIsOnline);
  // Without `lastSeenMessageId`, the server could not hold a reply for one that the user missed.
  const isWaitingForThread = draft.kind === 'reply' && lastSeenMessageId === undefined;
  const isMountedRef = useRef(false);

  useEffect(() => {
    dispatch(draftSyncRequested());
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, [dispatch]);

  async function sendDraft(): Promise<void> {
    playLightHaptic();
    const outcome = await dispatch(submitDraft(ticketId, lastSeenMessageId));
    if (outcome !== 'failed' && outcome !== 'held') return;
    // The thread shows the outcome, unless the user has left it.
    if (isMountedRef.current) playErrorHaptic();
    else showToast(`Your ${draft.kind} on #${ticket.number} wasn't sent.`, { tone: 'error' });
  }

  const setBody = (body: string) => dispatch(draftEdited({ ticketId, body }));

  return {
    draft,
    isOnline,
    isWaitingForThread,
    canSend: isOnline && !isWaitingForThread && canSendMessage(draft),
    sendDraft,
    setBody,
    appendText: (text: string) => setBody(joinTexts(draft.body.trimEnd(), text)),
    setKind: (kind: MessageKind) => dispatch(draftEdited({ ticketId, kind })),
    setSendOptions: (options: Partial<SendOptions>) =>
      dispatch(sendOptionsChanged({ ticketId, ...options })),
  };
}

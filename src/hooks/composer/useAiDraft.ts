import { useEffect, useRef, useState } from 'react';

import { type AiDraftResponse, api } from '@/api';
import { describeAiError } from '@/services/ai/describeAiError';
import type { DraftContent } from '@/store/draftMerging';
import { useAppDispatch } from '@/store/hooks';
import { draftEdited } from '@/store/slices/draftsSlice';
import { playErrorHaptic } from '@/utils/haptics';

export type AiMode = 'suggest' | 'improve';

/** A closed request is kept, so that the preview holds its content while it slides out. */
export type AiRequest = {
  mode: AiMode;
  source: DraftContent;
  state: 'loading' | 'ready' | 'failed' | 'closed';
  result?: AiDraftResponse;
  errorDescription?: string;
};

/** Runs Suggest and Improve. Only `applyResult` and `undoResult` change the ticket's draft. */
export function useAiDraft(ticketId: string, draft: DraftContent) {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<AiRequest>();
  const [replacement, setReplacement] = useState<{ previous: DraftContent; body: string }>();
  const runningCallRef = useRef<{ abort: () => void }>(undefined);

  function abortRunningCall(): void {
    runningCallRef.current?.abort();
    runningCallRef.current = undefined;
  }
  useEffect(() => abortRunningCall, []);

  async function requestDraft(mode: AiMode): Promise<void> {
    abortRunningCall();
    setRequest({ mode, source: draft, state: 'loading' });
    const { suggestReply, improveReply } = api.endpoints;
    const improveRequest = { ticketId, text: draft.body, kind: draft.kind };
    const call =
      mode === 'suggest'
        ? dispatch(suggestReply.initiate({ suggestRequest: { ticketId } }, { track: false }))
        : dispatch(improveReply.initiate({ improveRequest }, { track: false }));
    runningCallRef.current = call;

    const { data: result, error } = await call;
    if (runningCallRef.current !== call) return;
    if (result) {
      setRequest({ mode, source: draft, state: 'ready', result });
    } else {
      playErrorHaptic();
      const errorDescription = describeAiError(error, Date.now());
      setRequest({ mode, source: draft, state: 'failed', errorDescription });
    }
  }

  function closeRequest(): void {
    abortRunningCall();
    setRequest((current) => current && { ...current, state: 'closed' });
  }

  function applyResult(): void {
    if (request?.state !== 'ready' || !request.result) return;
    const body = request.result.text;
    setReplacement({ previous: draft, body });
    dispatch(draftEdited({ ticketId, body, aiAssisted: true }));
    closeRequest();
  }

  function undoResult(): void {
    if (!replacement) return;
    const { body, aiAssisted } = replacement.previous;
    dispatch(draftEdited({ ticketId, body, aiAssisted }));
    setReplacement(undefined);
  }

  // After an edit, an undo would discard what the user typed.
  const canUndo = replacement?.body === draft.body;
  return { request, canUndo, requestDraft, closeRequest, applyResult, undoResult };
}

import { getKnownVersions } from '@/store/draftMerging';
import { selectDraft } from '@/store/slices/draftsSlice';
import { selectThread } from '@/store/slices/threadsSlice';
import { selectTicketById } from '@/store/slices/ticketsSlice';
import {
  draftSubmitted,
  messageSubmitted,
  selectUnsentMessage,
  type UnsentMessage,
  unsentMessageUpdated,
} from '@/store/slices/unsentMessagesSlice';
import { findNewestGaplessMessage } from '@/store/threadMerging';
import type { AppThunk } from '@/store/types';
import { waitForState } from '@/store/waitForState';
import { createUuid } from '@/utils/uuid';

import { canSendMessage, getSendOptions, normalizeBody } from './rules';
import { type SendOutcome, transmitMessage } from './transmitMessage';

type Submission = { clientMessageId: string; outcome: Promise<SendOutcome> };

type MessageFields = Pick<UnsentMessage, 'ticketId' | 'kind' | 'body'> & Partial<UnsentMessage>;

function buildUnsentMessage(fields: MessageFields): UnsentMessage {
  return {
    clientMessageId: fields.clientMessageId ?? createUuid(),
    ticketId: fields.ticketId,
    kind: fields.kind,
    body: normalizeBody(fields.body),
    aiAssisted: fields.aiAssisted ?? false,
    attachments: fields.attachments ?? [],
    status: fields.status ?? null,
    assignToMe: fields.assignToMe ?? false,
    lastSeenMessageId: fields.lastSeenMessageId ?? null,
    knownDraftVersions: fields.knownDraftVersions ?? [],
    createdAt: new Date().toISOString(),
    state: 'sending',
    errorMessage: null,
  };
}

/** Sends a message that was written outside the composer, and leaves the ticket's draft alone. */
export const submitMessage =
  (fields: MessageFields): AppThunk<Submission> =>
  (dispatch) => {
    const { payload: message } = dispatch(messageSubmitted(buildUnsentMessage(fields)));
    return {
      clientMessageId: message.clientMessageId,
      outcome: dispatch(transmitMessage(message)),
    };
  };

/** Sends the ticket's draft. Resolves with null if it cannot be sent, as on a second tap. */
export const submitDraft =
  (ticketId: string, lastSeenMessageId?: string): AppThunk<Promise<SendOutcome | null>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), ticketId);
    if (!canSendMessage(draft)) return null;

    const message = buildUnsentMessage({
      ...draft,
      ...getSendOptions(draft, selectTicketById(getState(), ticketId)),
      ticketId,
      lastSeenMessageId,
      clientMessageId: draft.clientMessageId ?? undefined,
      knownDraftVersions: getKnownVersions(draft),
    });
    dispatch(draftSubmitted(message));
    return dispatch(transmitMessage(message));
  };

/** Sends a failed or held message again under its id, so that the server stores it once. */
export const retryUnsentMessage =
  (clientMessageId: string, overrides?: Partial<UnsentMessage>): AppThunk<Promise<SendOutcome>> =>
  async (dispatch, getState) => {
    const message = selectUnsentMessage(getState(), clientMessageId);
    if (!message) return 'sent';
    if (message.state === 'sending') return dispatch(waitForOutcome(clientMessageId));

    const changes = { ...overrides, state: 'sending', errorMessage: null } as const;
    dispatch(unsentMessageUpdated({ clientMessageId, changes }));
    return dispatch(transmitMessage({ ...message, ...changes }));
  };

/** "Send anyway": retries a held message as an answer to the thread that is now stored. */
export const sendHeldMessage =
  (clientMessageId: string): AppThunk<Promise<SendOutcome>> =>
  async (dispatch, getState) => {
    const message = selectUnsentMessage(getState(), clientMessageId);
    if (!message) return 'sent';
    const newestMessage = findNewestGaplessMessage(selectThread(getState(), message.ticketId));
    const lastSeenMessageId = newestMessage?.id ?? message.lastSeenMessageId;
    return dispatch(retryUnsentMessage(clientMessageId, { lastSeenMessageId }));
  };

const waitForOutcome =
  (clientMessageId: string): AppThunk<Promise<SendOutcome>> =>
  async (dispatch, getState) => {
    const getMessageState = () => selectUnsentMessage(getState(), clientMessageId)?.state;
    await dispatch(waitForState(() => getMessageState() !== 'sending'));
    const messageState = getMessageState();
    return messageState === 'failed' || messageState === 'held' ? messageState : 'sent';
  };

import { api, getErrorMessage, getProblem } from '@/api';
import { uploadAttachment } from '@/services/attachments/uploadAttachment';
import { refetchThread } from '@/services/thread/refetchThread';
import {
  selectUnsentMessage,
  selectUnsentMessages,
  type UnsentMessage,
  unsentMessageUpdated,
} from '@/store/slices/unsentMessagesSlice';
import { uploadsDiscarded } from '@/store/slices/uploadsSlice';
import type { AppThunk, RootState } from '@/store/types';
import { waitForState } from '@/store/waitForState';
import { createUuid } from '@/utils/uuid';

export type SendOutcome = 'sent' | 'failed' | 'held';

/** Empty when the server answered with a stored message. */
type PostResult = { code?: string; errorMessage?: string | null };

const EARLIER_VERSION_MESSAGE = 'An earlier version of this message was already sent.';

function hasEarlierSend(state: RootState, { clientMessageId, ticketId }: UnsentMessage): boolean {
  const sendingIds = selectUnsentMessages(state)
    .filter((message) => message.ticketId === ticketId && message.state === 'sending')
    .map((message) => message.clientMessageId);
  return sendingIds.indexOf(clientMessageId) > 0;
}

const postMessage =
  (message: UnsentMessage): AppThunk<Promise<PostResult>> =>
  async (dispatch, getState) => {
    const { ticketId, attachments, createdAt, state, errorMessage, ...fields } = message;
    const attachmentIds: string[] = [];
    for (const attachment of attachments) {
      if (!selectUnsentMessage(getState(), message.clientMessageId)) break;
      const upload = await dispatch(uploadAttachment(attachment));
      if (upload?.state === 'failed') return { code: 'failed', errorMessage: upload.errorMessage };
      if (upload?.state === 'uploaded') attachmentIds.push(upload.serverId);
    }
    // While it waited, the message may have been found in the thread or wiped by a sign-out.
    if (!selectUnsentMessage(getState(), message.clientMessageId)) return {};

    const draftUpdatedAt = fields.knownDraftVersions.at(-1) ?? null;
    const { error } = await dispatch(
      api.endpoints.sendMessage.initiate(
        { ticketId, messageCreate: { ...fields, attachmentIds, draftUpdatedAt } },
        { track: false },
      ),
    );
    if (!error) return {};
    return {
      code: getProblem(error)?.code ?? 'failed',
      errorMessage: getErrorMessage(error, '') || null,
    };
  };

function getChangesAfterRefusal({ code, errorMessage = null }: PostResult) {
  if (code === 'unseen_messages') return { state: 'held', errorMessage } as const;
  // A stored message that did not replace the unsent one has its id and other attachments.
  if (code === 'client_message_id_conflict' || code === undefined) {
    const clientMessageId = createUuid();
    return { state: 'held', errorMessage: EARLIER_VERSION_MESSAGE, clientMessageId } as const;
  }
  return { state: 'failed', errorMessage } as const;
}

/** Sends a message in the `sending` state, after those before it on the same ticket. */
export const transmitMessage =
  (message: UnsentMessage): AppThunk<Promise<SendOutcome>> =>
  async (dispatch, getState) => {
    const { clientMessageId, ticketId, attachments } = message;
    const isUnsent = () => selectUnsentMessage(getState(), clientMessageId) !== undefined;

    await dispatch(waitForState((state) => !hasEarlierSend(state, message)));
    let result = await dispatch(postMessage(message));
    if (result.code === 'attachment_expired') {
      dispatch(uploadsDiscarded(attachments.map(({ id }) => id)));
      result = await dispatch(postMessage(message));
    }
    if (!isUnsent()) return 'sent';

    const changes = getChangesAfterRefusal(result);
    if (changes.state === 'held') await dispatch(refetchThread(ticketId));
    dispatch(unsentMessageUpdated({ clientMessageId, changes }));
    return changes.state;
  };

import type { Draft, DraftUpdate, Message, MessageCreate } from '@/api';

import { buildMessage } from './factories';
import { buildProblemResponse, fakeServer } from './fakeServer';

const ATTACHMENT = { fileName: 'manual.pdf', contentType: 'application/pdf', sizeBytes: 2048 };

/** Gives `fakeServer` the real server's rules for drafts, uploads and messages. */
export function startMessageServer() {
  const messages: Message[] = [];
  const drafts = new Map<string, Draft>();
  const unclaimedUploadIds = new Set<string>();
  let uploadCount = 0;

  const getThread = (ticketId: string) => messages.filter((item) => item.ticketId === ticketId);

  function addMessage(fields: Partial<Message> = {}): Message {
    const sequenceNumber = getThread(fields.ticketId ?? 'ticket-1').length + 1;
    const id = `message-${messages.length + 1}`;
    messages.push(buildMessage({ ...fields, id, sequenceNumber }));
    return messages.at(-1)!;
  }

  function saveDraft(ticketId: string, { baseUpdatedAt, ...update }: DraftUpdate) {
    const stored = drafts.get(ticketId);
    const hasOtherText = stored && stored.body !== '' && stored.body !== update.body;
    if (hasOtherText && baseUpdatedAt !== undefined && stored.updatedAt > (baseUpdatedAt ?? '')) {
      return buildProblemResponse(409, 'draft_changed');
    }
    if (!stored || update.updatedAt > stored.updatedAt) {
      drafts.set(ticketId, { ticketId, aiAssisted: false, ...update });
    }
    return drafts.get(ticketId);
  }

  function blankDraft(ticketId: string, { draftUpdatedAt, knownDraftVersions }: MessageCreate) {
    const stored = drafts.get(ticketId);
    if (!draftUpdatedAt || (stored && stored.updatedAt > draftUpdatedAt)) return;
    if (stored?.body && !knownDraftVersions?.includes(stored.updatedAt)) return;
    const content = { body: '', kind: 'reply', aiAssisted: false } as const;
    drafts.set(ticketId, { ticketId, ...content, updatedAt: draftUpdatedAt });
  }

  function hasUnseenReply(ticketId: string, { kind, lastSeenMessageId }: MessageCreate): boolean {
    if (kind === 'note' || !lastSeenMessageId) return false;
    const thread = getThread(ticketId);
    const unseen = thread.slice(thread.findIndex(({ id }) => id === lastSeenMessageId) + 1);
    return unseen.some((message) => message.authorType === 'requester');
  }

  function sendMessage(ticketId: string, request: MessageCreate) {
    const { clientMessageId, kind, body, aiAssisted, attachmentIds = [] } = request;
    const stored = messages.find((message) => message.clientMessageId === clientMessageId);
    if (stored) {
      const isRepeat = stored.kind === kind && stored.body === body;
      return isRepeat ? stored : buildProblemResponse(409, 'client_message_id_conflict');
    }
    if (hasUnseenReply(ticketId, request)) return buildProblemResponse(409, 'unseen_messages');
    if (!attachmentIds.every((id) => unclaimedUploadIds.delete(id))) {
      return buildProblemResponse(422, 'attachment_expired');
    }
    blankDraft(ticketId, request);
    const attachments = attachmentIds.map((id) => ({ id, ...ATTACHMENT, isDamaged: false }));
    const fields = { ticketId, clientMessageId, kind, body, aiAssisted, attachments };
    return addMessage({ ...fields, authorType: 'staff', authorId: 'user-1' });
  }

  const listDrafts = () => [...drafts.values()].filter(({ body }) => body !== '');

  fakeServer.respond('GET /drafts', () => ({ items: listDrafts() }));
  fakeServer.respond('PUT /tickets/:ticketId/draft', ({ pathParams, body }) =>
    saveDraft(pathParams.ticketId!, body),
  );
  fakeServer.respond('GET /tickets/:ticketId/messages', ({ pathParams }) => ({
    items: getThread(pathParams.ticketId!).reverse(),
    nextCursor: null,
  }));
  fakeServer.respond('POST /tickets/:ticketId/messages', ({ pathParams, body }) =>
    sendMessage(pathParams.ticketId!, body),
  );
  fakeServer.respond('POST /attachments', () => {
    const id = `upload-${(uploadCount += 1)}`;
    unclaimedUploadIds.add(id);
    return { id, ...ATTACHMENT, isDamaged: false };
  });

  return {
    addMessage,
    saveDraft,
    sendMessage,
    listDrafts,
    getStaffMessages: () => messages.filter(({ authorType }) => authorType === 'staff'),
    expireUploads: () => unclaimedUploadIds.clear(),
  };
}

export type MessageServer = ReturnType<typeof startMessageServer>;

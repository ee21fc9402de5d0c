import type { Ticket, TicketStatus } from '@/api';
import type { FileInfo } from '@/services/adapters/files';
import type { LocalDraft, SendOptions } from '@/store/draftMerging';
import { formatFileSize, MEGABYTE } from '@/utils/files';
import { countCodePoints } from '@/utils/text';

export const MAX_MESSAGE_LENGTH = 10_000;
const MAX_ATTACHMENT_COUNT = 10;
const MAX_ATTACHMENT_BYTES = 25 * MEGABYTE;
export const DEFAULT_REPLY_STATUS: TicketStatus = 'pending';

/** Returns `body` as the server will store it: trimmed, and without control characters. */
export function normalizeBody(body: string): string {
  return body.replace(/[\u0000\u001c-\u001f\u0085]/g, '').trim();
}

export function countCharacters(body: string): number {
  return countCodePoints(normalizeBody(body));
}

export function getLengthError(body: string): string | null {
  const excessCount = countCharacters(body) - MAX_MESSAGE_LENGTH;
  if (excessCount <= 0) return null;
  const [limit, excess] = [MAX_MESSAGE_LENGTH, excessCount].map((count) =>
    count.toLocaleString('en-US'),
  );
  return `The limit is ${limit} characters. Remove ${excess}.`;
}

export function getAttachmentError(files: FileInfo[]): string | null {
  if (files.length > MAX_ATTACHMENT_COUNT) {
    return `A message can have up to ${MAX_ATTACHMENT_COUNT} attachments.`;
  }
  if (files.reduce((total, file) => total + file.sizeBytes, 0) > MAX_ATTACHMENT_BYTES) {
    return `Attachments can be up to ${formatFileSize(MAX_ATTACHMENT_BYTES)} in total.`;
  }
  return null;
}

export function canSendMessage(message: { body: string; attachments: FileInfo[] }): boolean {
  const { body, attachments } = message;
  return countCharacters(body) > 0 && !getLengthError(body) && !getAttachmentError(attachments);
}

/** Drops the choices that do not apply to a note, or that the ticket no longer allows. */
export function getSendOptions(draft: LocalDraft, ticket: Ticket | undefined): SendOptions {
  if (draft.kind === 'note' || !ticket) return { status: null, assignToMe: false };
  return {
    status: ticket.allowedStatuses.find((status) => status === draft.status) ?? null,
    assignToMe: draft.assignToMe && ticket.assigneeId === null,
  };
}

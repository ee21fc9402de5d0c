import type { Draft, TicketStatus } from '@/api';
import type { OutgoingAttachment } from '@/services/adapters/files';
import { joinTexts } from '@/utils/text';

/** The part of a draft that syncs between devices. */
export type DraftContent = Pick<Draft, 'body' | 'kind' | 'aiAssisted'>;

export type SendOptions = { status: TicketStatus | null; assignToMe: boolean };

export type LocalDraft = DraftContent &
  SendOptions & {
    attachments: OutgoingAttachment[];
    /** The id of a message that was moved back here, which the server may have stored. */
    clientMessageId: string | null;
    /** True from a conflict with another device until the next edit. */
    hasMergedText: boolean;
    /** The text that the server stopped listing, as it also does when access to the ticket ends. */
    unlistedBody: string;
    updatedAtMs: number;
    /** The newest version known to be on the server, or 0. */
    syncedAtMs: number;
    /** Versions that this device sent without seeing an answer. */
    unconfirmedVersionsMs: number[];
  };

export const EMPTY_DRAFT: LocalDraft = {
  body: '',
  kind: 'reply',
  aiAssisted: false,
  status: null,
  assignToMe: false,
  attachments: [],
  clientMessageId: null,
  hasMergedText: false,
  unlistedBody: '',
  updatedAtMs: 0,
  syncedAtMs: 0,
  unconfirmedVersionsMs: [],
};

export function isDraftSynced(draft: LocalDraft): boolean {
  return draft.updatedAtMs === draft.syncedAtMs;
}

/** Returns the `updatedAt` of each version that the server may hold from this device, oldest first. */
export function getKnownVersions(draft: LocalDraft): string[] {
  return [draft.syncedAtMs, ...draft.unconfirmedVersionsMs]
    .filter((versionMs) => versionMs > 0)
    .map((versionMs) => new Date(versionMs).toISOString())
    .sort();
}

export function hasDraftContent(draft: LocalDraft): boolean {
  return draft.body.trim() !== '' || draft.attachments.length > 0;
}

/** Files do not sync, and those attached to a note must not end up in a reply. */
function adoptServerContent(local: LocalDraft, { body, kind, aiAssisted }: Draft): DraftContent {
  const hasNoteFiles = local.kind === 'note' && local.attachments.length > 0;
  return { body, kind: hasNoteFiles ? 'note' : kind, aiAssisted };
}

function keepBothTexts(local: LocalDraft, server: Draft): Partial<LocalDraft> {
  if (server.body.trim() === '') return {};
  if (local.body.trim() === '')
    return { ...adoptServerContent(local, server), hasMergedText: true };
  let body = joinTexts(local.body, server.body);
  if (local.body.startsWith(server.body)) body = local.body;
  if (server.body.startsWith(local.body)) body = server.body;
  return {
    body,
    // Text that was written as a note must not turn into a reply.
    kind: server.kind === 'note' ? 'note' : local.kind,
    aiAssisted: local.aiAssisted || server.aiAssisted,
    hasMergedText: body !== local.body,
  };
}

/** Applies the server's draft, and never overwrites unsynced text. */
export function mergeServerDraft(local: LocalDraft, server: Draft): LocalDraft {
  const serverMs = Date.parse(server.updatedAt);
  if (serverMs <= local.syncedAtMs) return local;

  const rebased = {
    ...local,
    syncedAtMs: serverMs,
    unconfirmedVersionsMs: local.unconfirmedVersionsMs.filter((ms) => ms > serverMs),
  };
  if (isDraftSynced(local)) {
    return { ...rebased, ...adoptServerContent(local, server), updatedAtMs: serverMs };
  }

  const isOwnVersion =
    serverMs === local.updatedAtMs
      ? server.body === local.body
      : local.unconfirmedVersionsMs.includes(serverMs);
  if (isOwnVersion) return rebased;

  const updatedAtMs = Math.max(local.updatedAtMs, serverMs + 1);
  return { ...rebased, ...keepBothTexts(local, server), updatedAtMs };
}

import type { Passage, Ticket } from '@/api';
import { PRIORITY_DISPLAY, STATUS_DISPLAY } from '@/constants/tickets';
import { describeElapsedTime } from '@/utils/time';

import { isFinished } from './rowActions';

const MAX_PASSAGE_PREFIX_LENGTH = 32;

export interface TicketRowModel {
  ticket: Ticket;
  passage: Passage | undefined;
  isUnread: boolean;
  hasDraft: boolean;
  hasFailedMessage: boolean;
  now: number;
}

export interface Wait {
  since: string;
  isOverdue: boolean;
}

/** Returns null unless the requester is waiting for a reply. */
export function getWait(ticket: Ticket, now: number): Wait | null {
  if (ticket.waitingSince === null || isFinished(ticket)) {
    return null;
  }
  const isOverdue = ticket.overdueAt !== null && Date.parse(ticket.overdueAt) <= now;
  return { since: ticket.waitingSince, isOverdue };
}

/** Splits `text` around the first occurrence of `query`, ignoring case. */
export function findPassage(text: string, query: string): Passage {
  const pattern = new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'i');
  const result = pattern.exec(text);
  if (!result) {
    return { before: text, match: '', after: '' };
  }
  const [match] = result;
  return {
    before: text.slice(0, result.index),
    match,
    after: text.slice(result.index + match.length),
  };
}

/** Shortens the text before a match, so that the match is on the first two lines of a row. */
export function shortenPassagePrefix(prefix: string): string {
  const characters = Array.from(prefix);
  if (characters.length <= MAX_PASSAGE_PREFIX_LENGTH) {
    return prefix;
  }
  const tail = characters.slice(-MAX_PASSAGE_PREFIX_LENGTH).join('');
  return `…${tail.replace(/^\S*\s+/, '')}`;
}

/** The row as a screen reader says it. */
export function describeTicketRow(row: TicketRowModel): string {
  const { ticket, passage, isUnread, hasDraft, hasFailedMessage, now } = row;
  const wait = getWait(ticket, now);
  return [
    isUnread && 'Unread',
    ticket.subject,
    `from ${ticket.requesterName} at ${ticket.storeName}`,
    STATUS_DISPLAY[ticket.status].label,
    `${PRIORITY_DISPLAY[ticket.priority].label} priority`,
    ticket.assigneeName ? `assigned to ${ticket.assigneeName}` : 'unassigned',
    wait && `waiting ${describeElapsedTime(wait.since, now)}`,
    wait?.isOverdue && 'overdue',
    ticket.hasFailedDelivery && 'reply not delivered',
    hasFailedMessage && 'message not sent',
    hasDraft && 'has a draft',
    `last ${ticket.lastMessageKind === 'note' ? 'note' : 'message'} ${describeElapsedTime(ticket.lastMessageAt, now)} ago`,
    passage ? passage.before + passage.match + passage.after : ticket.lastMessageSnippet,
  ]
    .filter(Boolean)
    .join(', ');
}

import type {
  Message,
  RelatedTicketsResponse,
  Ticket,
  TicketStatus,
  UnresolvedRelatedTicket,
} from '@/api';
import { fillPlaceholders } from '@/services/savedReplies/placeholders';
import { submitMessage } from '@/services/sending/submitMessage';
import { groupReplyEdited } from '@/store/slices/groupReplyDraftsSlice';
import type { AppThunk } from '@/store/types';
import { formatCount, matchesSearch } from '@/utils/text';

/** A ticket that gets the reply, and the newest of its messages that the user was shown. */
export type Recipient = { ticket: Ticket; lastSeenMessage: Message };
export type GroupSend = Recipient & { clientMessageId: string };

interface GroupReply {
  /** The ticket that the reply was started from. */
  ticketId: string;
  recipients: Recipient[];
  body: string;
  status: TicketStatus;
  agentName: string;
}

/** Returns null when nothing is related. */
export function describeRelatedTickets(related: RelatedTicketsResponse): string | null {
  const { otherStoreCount, unresolved, resolved } = related;
  if (otherStoreCount > 0) {
    return `${formatCount(otherStoreCount, 'other store reports', 'other stores report')} this`;
  }
  if (unresolved.length > 0) {
    return `${formatCount(unresolved.length, 'similar ticket')} from this store`;
  }
  if (resolved.length > 0) {
    return `${formatCount(resolved.length, 'similar ticket was', 'similar tickets were')} resolved`;
  }
  return null;
}

/** Adds the `recipients` that have left `unresolved`, so that they can still be deselected. */
export function getSelectableTickets(
  unresolved: UnresolvedRelatedTicket[],
  recipients: Recipient[],
): UnresolvedRelatedTicket[] {
  const unlistedTickets = recipients
    .filter(({ ticket }) => !unresolved.some((item) => item.ticket.id === ticket.id))
    .map(({ ticket, lastSeenMessage }) => ({ ticket, newestMessage: lastSeenMessage }));
  return [...unresolved, ...unlistedTickets];
}

export function getCommonStatuses([firstTicket, ...otherTickets]: Ticket[]): TicketStatus[] {
  return (firstTicket?.allowedStatuses ?? []).filter((status) =>
    otherTickets.every((ticket) => ticket.allowedStatuses.includes(status)),
  );
}

/** Returns a store or requester name that `body` would reveal to the other recipients. */
export function findRevealedName(body: string, tickets: Ticket[]): string | undefined {
  if (tickets.length < 2) return undefined;
  const words = new Set(body.split(/[\s,.;:!?'’]+/));
  const storeName = tickets
    .map((ticket) => ticket.storeName)
    .find((name) => matchesSearch(body, name));
  const firstNames = tickets.map((ticket) => ticket.requesterName.split(' ')[0] ?? '');
  return storeName ?? firstNames.find((firstName) => words.has(firstName));
}

/** Submits a separate, ordinary reply on each recipient's ticket. */
export const submitGroupReply =
  ({ ticketId, recipients, body, status, agentName }: GroupReply): AppThunk<GroupSend[]> =>
  (dispatch) => {
    const sends = recipients.map(({ ticket, lastSeenMessage }) => {
      const { clientMessageId } = dispatch(
        submitMessage({
          ticketId: ticket.id,
          kind: 'reply',
          body: fillPlaceholders(body, ticket, agentName),
          status,
          lastSeenMessageId: lastSeenMessage.id,
        }),
      );
      return { ticket, lastSeenMessage, clientMessageId };
    });
    dispatch(groupReplyEdited({ ticketId, body: '' }));
    return sends;
  };

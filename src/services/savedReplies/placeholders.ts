import type { Ticket } from '@/api';

export const PLACEHOLDER_LABELS = {
  requester: 'Requester',
  store: 'Store',
  agent: 'Your name',
  ticket: 'Ticket #',
};

type PlaceholderName = keyof typeof PLACEHOLDER_LABELS;

const PLACEHOLDER_PATTERN = /\{(requester|store|agent|ticket)\}/gi;

/** Replaces in one pass, so that a name which looks like a placeholder stays as it is. */
export function fillPlaceholders(
  body: string,
  ticket: Pick<Ticket, 'requesterName' | 'storeName' | 'number'>,
  agentName: string,
): string {
  const values: Record<PlaceholderName, string> = {
    requester: ticket.requesterName,
    store: ticket.storeName,
    agent: agentName,
    ticket: `#${ticket.number}`,
  };
  return body.replace(
    PLACEHOLDER_PATTERN,
    (_match, name: string) => values[name.toLowerCase() as PlaceholderName],
  );
}

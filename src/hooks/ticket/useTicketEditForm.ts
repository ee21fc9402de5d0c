import { useState } from 'react';

import type { Requester, StoreSummary, Ticket } from '@/api';
import type { TicketChanges } from '@/services/tickets/ticketEdits';
import { countCodePoints } from '@/utils/text';

import { useUpdateTicket } from './useUpdateTicket';

const MAX_SUBJECT_LENGTH = 200;

/** Holds only what the user changed, so that a colleague's edit of another field is kept. */
type TicketEdits = { subject?: string; store?: StoreSummary; requester?: Requester };

function validateSubject(subject: string): string | null {
  const characterCount = countCodePoints(subject.trim());
  if (characterCount === 0) return 'Enter a subject.';
  return characterCount > MAX_SUBJECT_LENGTH
    ? `Use ${MAX_SUBJECT_LENGTH} characters or fewer.`
    : null;
}

function buildChanges({ subject, store, requester }: TicketEdits): TicketChanges {
  return {
    ...(subject !== undefined && { subject: subject.trim() }),
    ...(store && { storeId: store.id, storeName: store.name }),
    ...(requester && { requesterId: requester.id, requesterName: requester.name }),
  };
}

export function useTicketEditForm(ticket: Ticket, onSaved: () => void) {
  const updateTicket = useUpdateTicket();
  const [edits, setEdits] = useState<TicketEdits>({});
  const [isSaving, setIsSaving] = useState(false);
  const subject = edits.subject ?? ticket.subject;

  async function saveEdits(): Promise<void> {
    setIsSaving(true);
    const isSaved = await updateTicket(ticket.id, buildChanges(edits));
    setIsSaving(false);
    if (isSaved) onSaved();
  }

  return {
    subject,
    subjectError: validateSubject(subject),
    store: edits.store ?? { id: ticket.storeId, name: ticket.storeName },
    requester: edits.requester ?? {
      id: ticket.requesterId,
      name: ticket.requesterName,
      contact: ticket.requesterContact,
    },
    isRequesterChanged: edits.requester !== undefined,
    isStoreChanged: edits.store !== undefined,
    hasChanges: Object.values(edits).some((value) => value !== undefined),
    isSaving,
    setSubject: (text: string) =>
      setEdits({ ...edits, subject: text === ticket.subject ? undefined : text }),
    // A requester belongs to one store, so choosing another store drops the chosen requester.
    setStore: (store: StoreSummary) =>
      setEdits({ subject: edits.subject, store: store.id === ticket.storeId ? undefined : store }),
    setRequester: (requester: Requester) =>
      setEdits({
        ...edits,
        requester: requester.id === ticket.requesterId ? undefined : requester,
      }),
    resetEdits: () => setEdits({}),
    saveEdits,
  };
}

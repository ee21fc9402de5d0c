import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Message, Ticket } from '@/api';
import {
  getCommonStatuses,
  type GroupSend,
  type Recipient,
  submitGroupReply,
} from '@/services/related/groupReply';
import { fillPlaceholders } from '@/services/savedReplies/placeholders';
import { countCharacters, DEFAULT_REPLY_STATUS, getLengthError } from '@/services/sending/rules';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { groupReplyEdited, selectGroupReplyBody } from '@/store/slices/groupReplyDraftsSlice';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import { selectTicketById } from '@/store/slices/ticketsSlice';
import { playLightHaptic } from '@/utils/haptics';

type Step = 'select' | 'write' | 'confirm' | 'results';

export type GroupReplyFlow = ReturnType<typeof useGroupReply>;

/** The state of one reply to several tickets, from choosing them to the result of each send. */
export function useGroupReply(ticket: Ticket, seenMessage: Message) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const agentName = useAppSelector(selectCurrentUser)?.name ?? '';
  const body = useAppSelector((state) => selectGroupReplyBody(state, ticket.id));
  const [step, setStep] = useState<Step | null>(null);
  const [chosenStatus, setStatus] = useState(DEFAULT_REPLY_STATUS);
  const [sends, setSends] = useState<GroupSend[]>([]);
  // A recipient keeps the message that was shown when it was chosen, so a later one holds its send.
  const [selection, setSelection] = useState<Recipient[]>([]);

  const currentTickets = useAppSelector(
    (state) => selection.map((recipient) => selectTicketById(state, recipient.ticket.id)),
    shallowEqual,
  );
  const recipients = selection.flatMap(({ lastSeenMessage }, index) => {
    const currentTicket = currentTickets[index];
    return currentTicket ? [{ ticket: currentTicket, lastSeenMessage }] : [];
  });
  const tickets = recipients.map((recipient) => recipient.ticket);
  const statuses = getCommonStatuses(tickets);
  // A ticket that was ticked or changed after the choice may not allow `chosenStatus`.
  const status = statuses.includes(chosenStatus) ? chosenStatus : DEFAULT_REPLY_STATUS;
  const getFilledBody = (target: Ticket) => fillPlaceholders(body, target, agentName);
  const lengthError = tickets.map(getFilledBody).map(getLengthError).find(Boolean);

  function toggleRecipient(recipient: Recipient): void {
    const others = selection.filter((selected) => selected.ticket.id !== recipient.ticket.id);
    setSelection(others.length < selection.length ? others : [...selection, recipient]);
  }

  function startSelection(): void {
    // The ticks are kept for as long as their unsent text is.
    const otherRecipients = body === '' ? [] : selection.slice(1);
    setSelection([{ ticket, lastSeenMessage: seenMessage }, ...otherRecipients]);
    setStep('select');
  }

  function sendReplies(): void {
    // The first tap empties the stored text, so a second one sends nothing.
    if (selectGroupReplyBody(store.getState(), ticket.id) === '') return;
    playLightHaptic();
    const groupReply = { ticketId: ticket.id, recipients, body, status, agentName };
    setSends(dispatch(submitGroupReply(groupReply)));
    setStep('results');
  }

  return {
    step,
    recipients,
    tickets,
    body,
    lengthError,
    isBodyValid: countCharacters(body) > 0 && !lengthError,
    status,
    statuses,
    sends,
    getFilledBody,
    setStep,
    setStatus,
    setBody: (text: string) => dispatch(groupReplyEdited({ ticketId: ticket.id, body: text })),
    toggleRecipient,
    startSelection,
    sendReplies,
  };
}

import type { Message } from '@/api';
import { selectThreadMessages } from '@/store/slices/threadsSlice';
import { selectTicketById } from '@/store/slices/ticketsSlice';
import { selectUnsentMessage, type UnsentMessage } from '@/store/slices/unsentMessagesSlice';
import type { RootState } from '@/store/types';

import type { GroupSend } from './groupReply';

export type SendResult = UnsentMessage['state'] | 'sent' | 'undelivered';

export function selectSendResult(state: RootState, send: GroupSend): SendResult {
  const unsentMessage = selectUnsentMessage(state, send.clientMessageId);
  if (unsentMessage) return unsentMessage.state;
  return selectTicketById(state, send.ticket.id)?.hasFailedDelivery ? 'undelivered' : 'sent';
}

/** Returns the replies that arrived after the user chose the ticket. */
export function selectUnseenReplies(state: RootState, send: GroupSend): Message[] {
  return selectThreadMessages(state, send.ticket.id).filter(
    ({ kind, sequenceNumber }) =>
      kind === 'reply' && sequenceNumber > send.lastSeenMessage.sequenceNumber,
  );
}

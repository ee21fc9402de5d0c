import { shallowEqual } from 'react-redux';

import type { Ticket } from '@/api';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { selectHasDraft } from '@/store/slices/draftsSlice';
import { selectIsTicketUnread } from '@/store/slices/readMarksSlice';
import { selectTicketById } from '@/store/slices/ticketsSlice';
import { selectHasFailedMessage } from '@/store/slices/unsentMessagesSlice';

export interface TicketRowData {
  ticket: Ticket | undefined;
  isUnread: boolean;
  hasDraft: boolean;
  hasFailedMessage: boolean;
  isOnline: boolean;
}

export function useTicketRow(ticketId: string): TicketRowData {
  return useAppSelector(
    (state) => ({
      ticket: selectTicketById(state, ticketId),
      isUnread: selectIsTicketUnread(state, ticketId),
      hasDraft: selectHasDraft(state, ticketId),
      hasFailedMessage: selectHasFailedMessage(state, ticketId),
      isOnline: selectIsOnline(state),
    }),
    shallowEqual,
  );
}

import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import { selectUnsentMessages, type UnsentMessage } from '@/store/slices/unsentMessagesSlice';

/** Oldest first. */
export function useUnsentMessages(ticketId: string): UnsentMessage[] {
  return useAppSelector(
    (state) => selectUnsentMessages(state).filter((message) => message.ticketId === ticketId),
    shallowEqual,
  );
}

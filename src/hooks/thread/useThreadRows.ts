import { useMemo, useState } from 'react';

import type { Message } from '@/api';
import { useUnsentMessages } from '@/hooks/composer/useUnsentMessages';
import { buildThreadRows, type ThreadRow } from '@/services/thread/threadRows';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectLastReadAt } from '@/store/slices/readMarksSlice';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

/** Returns the thread's rows, newest first, as an inverted list takes them. */
export function useThreadRows(ticketId: string, messages: Message[]): ThreadRow[] {
  const store = useAppStore();
  const userId = useAppSelector(selectCurrentUser)?.id;
  const unsentMessages = useUnsentMessages(ticketId);
  // Read once, because displaying the thread advances the read mark.
  const [lastReadAt] = useState(() => selectLastReadAt(store.getState(), ticketId));

  return useMemo(
    () => buildThreadRows({ messages, unsentMessages, userId, lastReadAt }).reverse(),
    [lastReadAt, messages, unsentMessages, userId],
  );
}

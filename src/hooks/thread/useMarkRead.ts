import { useEffect } from 'react';

import type { Message } from '@/api';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useAppDispatch } from '@/store/hooks';
import { messageDisplayed } from '@/store/slices/readMarksSlice';

/** Marks the ticket as read up to `newestDisplayedMessage`, while the user can see it. */
export function useMarkRead(newestDisplayedMessage: Message | undefined): void {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (!isOnScreen || !newestDisplayedMessage) return;
    const { id, ticketId, createdAt } = newestDisplayedMessage;
    dispatch(messageDisplayed({ ticketId, messageId: id, createdAt }));
  }, [dispatch, isOnScreen, newestDisplayedMessage]);
}

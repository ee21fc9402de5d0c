import { useState } from 'react';

import type { Message } from '@/api';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { isIncomingMessage } from '@/services/thread/threadRows';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import { findNewestGaplessMessage, type Thread } from '@/store/threadMerging';

import { useMarkRead } from './useMarkRead';

/**
 * Tracks the newest message that the user was shown, and marks the ticket read up to it.
 * A message counts only once the end of the thread is in view, with the app in the foreground.
 */
export function useSeenMessage(thread: Pick<Thread, 'messages' | 'isLoaded'>) {
  const userId = useAppSelector(selectCurrentUser)?.id;
  const isOnScreen = useIsOnScreen();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [seenMessage, setSeenMessage] = useState<Message>();

  const newestMessage = findNewestGaplessMessage(thread);
  if (isAtEnd && isOnScreen && newestMessage && newestMessage.id !== seenMessage?.id) {
    setSeenMessage(newestMessage);
  }
  useMarkRead(seenMessage);

  const unseenCount = thread.messages.filter(
    (message) =>
      !isAtEnd &&
      seenMessage &&
      message.sequenceNumber > seenMessage.sequenceNumber &&
      isIncomingMessage(message, userId),
  ).length;

  return { seenMessage, unseenCount, setIsAtEnd };
}

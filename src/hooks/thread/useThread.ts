import { useCallback } from 'react';

import { useLazyListMessagesQuery, useListMessagesQuery } from '@/api';
import { useAppSelector } from '@/store/hooks';
import { selectThread } from '@/store/slices/threadsSlice';

/** Returns the stored messages at once, oldest first, and refreshes the newest page. */
export function useThread(ticketId: string) {
  const { error, isFetching, refetch } = useListMessagesQuery({ ticketId });
  const [fetchOlderPage, olderPage] = useLazyListMessagesQuery({ refetchOnReconnect: false });
  const { messages, nextCursor, isLoaded } = useAppSelector((state) =>
    selectThread(state, ticketId),
  );

  const loadOlderMessages = useCallback(() => {
    if (nextCursor) void fetchOlderPage({ ticketId, cursor: nextCursor });
  }, [fetchOlderPage, nextCursor, ticketId]);

  return {
    messages,
    isLoaded,
    isLoading: !isLoaded && isFetching,
    error,
    refetch,
    hasOlderMessages: nextCursor !== null,
    isLoadingOlder: olderPage.isFetching,
    olderError: olderPage.error,
    loadOlderMessages,
  };
}

import { useState } from 'react';

import { useListSavedRepliesQuery } from '@/api';
import { usePendingTask } from '@/hooks/usePendingTask';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { matchesSearch } from '@/utils/text';

export function useSavedReplies() {
  const isOnline = useAppSelector(selectIsOnline);
  const { data, isError, refetch } = useListSavedRepliesQuery();
  const [isRefreshing, refresh] = usePendingTask(refetch);
  const [searchText, setSearchText] = useState('');

  return {
    isOnline,
    /** Undefined until the replies have loaded once. */
    totalCount: data?.items.length,
    matches: (data?.items ?? []).filter(
      ({ title, body }) => matchesSearch(title, searchText) || matchesSearch(body, searchText),
    ),
    hasFailed: isError && !isRefreshing,
    isRefreshing,
    refresh,
    searchText,
    setSearchText,
  };
}

export type SavedReplies = ReturnType<typeof useSavedReplies>;

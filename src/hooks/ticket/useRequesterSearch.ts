import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useListRequestersQuery } from '@/api';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 250;

/** A store can have more requesters than one response holds, so the server does the search. */
export function useRequesterSearch(storeId: string, isVisible: boolean) {
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useListRequestersQuery(isVisible ? { storeId, query: searchQuery } : skipToken);

  // `data` outlives its arguments, and may hold the requesters of the store chosen before.
  const isStale = query.isError || query.data?.items.some((item) => item.storeId !== storeId);

  return { query, requesters: isStale ? undefined : query.data?.items, searchText, setSearchText };
}

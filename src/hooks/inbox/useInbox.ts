import { useMemo } from 'react';

import { type TicketCounts, type ListTicketsApiArg, useGetTicketCountsQuery } from '@/api';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import {
  buildCountsRequest,
  buildListRequest,
  getSearchQuery,
} from '@/services/inbox/ticketFilter';
import { useAppSelector } from '@/store/hooks';
import { selectFilter, selectSort } from '@/store/slices/filterSlice';
import { getRequestKey, selectCachedCounts, selectSearchText } from '@/store/slices/inboxSlice';
import { getTimeZone } from '@/utils/time';

import { useSegmentPrefetch } from './useSegmentPrefetch';
import { type TicketListResult, useTicketList } from './useTicketList';

const SEARCH_DEBOUNCE_MS = 250;

export interface Inbox extends TicketListResult {
  request: ListTicketsApiArg;
  /** Undefined during a search, which the counts do not follow. */
  counts: TicketCounts | undefined;
  /** Reloads the list and the counts. */
  refresh: () => Promise<unknown>;
}

export function useInbox(): Inbox {
  const filter = useAppSelector(selectFilter);
  const sort = useAppSelector(selectSort);
  const typedQuery = useAppSelector((state) => getSearchQuery(selectSearchText(state)));
  const debouncedQuery = useDebouncedValue(typedQuery, SEARCH_DEBOUNCE_MS);
  // Clearing the search takes effect without the delay.
  const searchQuery = typedQuery && debouncedQuery;

  const request = useMemo(
    () => buildListRequest(filter, sort, searchQuery, getTimeZone()),
    [filter, sort, searchQuery],
  );
  const ticketList = useTicketList(request);
  useSegmentPrefetch(request);

  const countsRequest = useMemo(() => buildCountsRequest(filter, getTimeZone()), [filter]);
  const { currentData, refetch: refetchCounts } = useGetTicketCountsQuery(countsRequest);
  const cachedCounts = useAppSelector((state) =>
    selectCachedCounts(state, getRequestKey(countsRequest)),
  );

  return {
    ...ticketList,
    request,
    counts: searchQuery ? undefined : (currentData ?? cachedCounts),
    refresh: () => Promise.all([ticketList.reload(), refetchCounts()]),
  };
}

import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { api, type TicketCounts, type Passage } from '@/api';

import { viewApplied } from './filterSlice';

const MAX_CACHED_LISTS = 6;

export interface TicketList {
  /** The request that the list answers, serialized. */
  requestKey: string;
  ticketIds: string[];
  passages: Record<string, Passage>;
  pageCount: number;
  nextCursor: string | null;
  loadedAt: number;
}

interface InboxState {
  /** Most recently loaded first. Several are kept, so that each segment opens offline. */
  lists: TicketList[];
  counts: { requestKey: string; values: TicketCounts } | null;
  searchText: string;
  searchResults: TicketList | null;
}

const initialState: InboxState = { lists: [], counts: null, searchText: '', searchResults: null };

export function getRequestKey(request: object): string {
  return JSON.stringify(request);
}

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    listLoaded(state, { payload: list }: PayloadAction<TicketList>) {
      const otherLists = state.lists.filter(({ requestKey }) => requestKey !== list.requestKey);
      state.lists = [list, ...otherLists].slice(0, MAX_CACHED_LISTS);
    },
    searchResultsLoaded(state, { payload: list }: PayloadAction<TicketList>) {
      // An unchanged passage keeps its identity, so that a reload re-renders no row.
      state.searchResults = copyWithStructuralSharing(original(state)?.searchResults, list);
    },
    searchTextChanged(state, action: PayloadAction<string>) {
      state.searchText = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(viewApplied, (state) => {
        state.searchText = '';
      })
      .addMatcher(api.endpoints.getTicketCounts.matchFulfilled, (state, { meta, payload }) => {
        state.counts = { requestKey: getRequestKey(meta.arg.originalArgs), values: payload };
      });
  },
  selectors: {
    selectSearchText: (state) => state.searchText,
    selectTicketList: (state, requestKey: string) =>
      [state.searchResults, ...state.lists].find((list) => list?.requestKey === requestKey) ?? null,
    selectCachedCounts: (state, requestKey: string) =>
      state.counts?.requestKey === requestKey ? state.counts.values : undefined,
  },
});

export const { listLoaded, searchResultsLoaded, searchTextChanged } = inboxSlice.actions;
export const { selectCachedCounts, selectSearchText, selectTicketList } = inboxSlice.selectors;

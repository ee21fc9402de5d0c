import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedView, TicketSort } from '@/api';
import { EMPTY_FILTER, getViewFilter, type TicketFilter } from '@/services/inbox/ticketFilter';

interface FilterState {
  filter: TicketFilter;
  sort: TicketSort;
  /** Null once the filter has been edited. */
  appliedViewId: string | null;
}

const initialState: FilterState = { filter: EMPTY_FILTER, sort: 'activity', appliedViewId: null };

export const filterSlice = createSlice({
  name: 'filter',
  initialState,
  reducers: {
    filterChanged(state, { payload: filter }: PayloadAction<TicketFilter>) {
      if (JSON.stringify(filter) !== JSON.stringify(state.filter)) {
        state.filter = filter;
        state.appliedViewId = null;
      }
    },
    filterCleared(state) {
      state.filter = EMPTY_FILTER;
      state.appliedViewId = null;
    },
    viewApplied(state, { payload: view }: PayloadAction<SavedView>) {
      state.filter = getViewFilter(view);
      state.appliedViewId = view.id;
    },
    sortChanged(state, action: PayloadAction<TicketSort>) {
      state.sort = action.payload;
    },
  },
  selectors: {
    selectFilter: (state) => state.filter,
    selectSort: (state) => state.sort,
    selectAppliedViewId: (state) => state.appliedViewId,
  },
});

export const { filterChanged, filterCleared, sortChanged, viewApplied } = filterSlice.actions;
export const { selectAppliedViewId, selectFilter, selectSort } = filterSlice.selectors;

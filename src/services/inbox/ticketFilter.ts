import type { GetTicketCountsApiArg, ListTicketsApiArg, SavedView, TicketSort } from '@/api';
import { countCodePoints } from '@/utils/text';

export type TicketFilter = Pick<
  SavedView,
  'storeIds' | 'statuses' | 'priorities' | 'assignee' | 'fromDate' | 'toDate'
>;

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export const EMPTY_FILTER: TicketFilter = {
  storeIds: [],
  statuses: [],
  priorities: [],
  assignee: 'anyone',
  fromDate: null,
  toDate: null,
};

/** The values of `assignee` that are not a user id. */
export const ASSIGNEE_LABELS = { anyone: 'Anyone', me: 'Me', unassigned: 'Unassigned' };

export function isAssigneeKeyword(assignee: string): assignee is keyof typeof ASSIGNEE_LABELS {
  return assignee in ASSIGNEE_LABELS;
}

export function getViewFilter(view: SavedView): TicketFilter {
  const { storeIds, statuses, priorities, assignee, fromDate, toDate } = view;
  return { storeIds, statuses, priorities, assignee, fromDate, toDate };
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Sets one bound (YYYY-MM-DD), and moves the other when the range would be reversed. */
export function setDateBound(
  filter: TicketFilter,
  bound: 'fromDate' | 'toDate',
  date: string | null,
): TicketFilter {
  const nextFilter = { ...filter, [bound]: date };
  const { fromDate, toDate } = nextFilter;
  const isReversed = fromDate !== null && toDate !== null && fromDate > toDate;
  return isReversed ? { ...nextFilter, fromDate: date, toDate: date } : nextFilter;
}

/** Returns the query for `searchText`, which is empty while the text is too short to search. */
export function getSearchQuery(searchText: string): string {
  const query = searchText.trim();
  return countCodePoints(query) >= MIN_SEARCH_LENGTH ? query : '';
}

function omitIfEmpty<Value>(values: Value[]): Value[] | undefined {
  return values.length > 0 ? values : undefined;
}

/** Store ids are sent even when access to them has ended, because dropping one could widen the list. */
export function buildCountsRequest(filter: TicketFilter, timeZone: string): GetTicketCountsApiArg {
  return {
    storeId: omitIfEmpty(filter.storeIds),
    status: omitIfEmpty(filter.statuses),
    priority: omitIfEmpty(filter.priorities),
    createdFrom: filter.fromDate ?? undefined,
    createdTo: filter.toDate ?? undefined,
    timeZone: filter.fromDate || filter.toDate ? timeZone : undefined,
  };
}

export function buildListRequest(
  filter: TicketFilter,
  sort: TicketSort,
  searchQuery: string,
  timeZone: string,
): ListTicketsApiArg {
  return {
    ...buildCountsRequest(filter, timeZone),
    assignee: filter.assignee === 'anyone' ? undefined : filter.assignee,
    query: searchQuery || undefined,
    sort,
  };
}

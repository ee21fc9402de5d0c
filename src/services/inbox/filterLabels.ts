import { PRIORITY_DISPLAY, STATUS_DISPLAY } from '@/constants/tickets';
import { formatDate } from '@/utils/time';

import { ASSIGNEE_LABELS, isAssigneeKeyword, type TicketFilter, toggleValue } from './ticketFilter';

interface NamedEntity {
  id: string;
  name: string;
}

export interface FilterLabelContext {
  stores: NamedEntity[];
  /** Undefined until the staff list has loaded. */
  staff: NamedEntity[] | undefined;
  now: number;
}

export interface FilterCriterion {
  key: string;
  label: string;
  /** The filter that results from removing this criterion. */
  remainingFilter: TicketFilter;
}

export function getStoreLabel(storeId: string, { stores }: FilterLabelContext): string {
  return stores.find(({ id }) => id === storeId)?.name ?? 'Unavailable store';
}

export function getAssigneeLabel(assignee: string, { staff }: FilterLabelContext): string {
  if (isAssigneeKeyword(assignee)) {
    return ASSIGNEE_LABELS[assignee];
  }
  if (!staff) {
    return 'Agent';
  }
  return staff.find(({ id }) => id === assignee)?.name ?? 'Unavailable agent';
}

function getDateRangeLabel({ fromDate, toDate }: TicketFilter, now: number): string | null {
  const from = fromDate && formatDate(fromDate, now);
  const to = toDate && formatDate(toDate, now);
  if (from && to) {
    return from === to ? from : `${from} – ${to}`;
  }
  if (from) {
    return `From ${from}`;
  }
  return to && `Until ${to}`;
}

/** Lists what narrows the inbox beyond its segment. */
export function getFilterCriteria(
  filter: TicketFilter,
  context: FilterLabelContext,
): FilterCriterion[] {
  const criteria: FilterCriterion[] = [];

  function addCriterion(key: string, label: string, removal: Partial<TicketFilter>): void {
    criteria.push({ key, label, remainingFilter: { ...filter, ...removal } });
  }

  for (const storeId of filter.storeIds) {
    const storeIds = toggleValue(filter.storeIds, storeId);
    addCriterion(storeId, getStoreLabel(storeId, context), { storeIds });
  }
  for (const status of filter.statuses) {
    const statuses = toggleValue(filter.statuses, status);
    addCriterion(status, STATUS_DISPLAY[status].label, { statuses });
  }
  for (const priority of filter.priorities) {
    const priorities = toggleValue(filter.priorities, priority);
    addCriterion(priority, PRIORITY_DISPLAY[priority].label, { priorities });
  }
  if (!isAssigneeKeyword(filter.assignee)) {
    addCriterion('assignee', getAssigneeLabel(filter.assignee, context), { assignee: 'anyone' });
  }
  const dateRangeLabel = getDateRangeLabel(filter, context.now);
  if (dateRangeLabel) {
    addCriterion('dates', dateRangeLabel, { fromDate: null, toDate: null });
  }
  return criteria;
}

/** "Store A, Store B · Open · Urgent · Me" */
export function describeFilter(filter: TicketFilter, context: FilterLabelContext): string {
  return [
    filter.storeIds.map((storeId) => getStoreLabel(storeId, context)).join(', ') || 'All stores',
    filter.statuses.map((status) => STATUS_DISPLAY[status].label).join(', '),
    filter.priorities.map((priority) => PRIORITY_DISPLAY[priority].label).join(', '),
    filter.assignee !== 'anyone' && getAssigneeLabel(filter.assignee, context),
    getDateRangeLabel(filter, context.now),
  ]
    .filter(Boolean)
    .join(' · ');
}

import type { ReactElement } from 'react';

import { setDateBound } from '@/services/inbox/ticketFilter';

import { DateField } from './DateField';
import { type FilterFieldProps, FilterSection } from './FilterSection';

export function DateRangeFilter({
  filter,
  labelContext,
  onChange,
}: FilterFieldProps): ReactElement {
  return (
    <FilterSection title="Created">
      <DateField
        label="From"
        date={filter.fromDate}
        now={labelContext.now}
        onChange={(date) => onChange(setDateBound(filter, 'fromDate', date))}
      />
      <DateField
        label="To"
        date={filter.toDate}
        now={labelContext.now}
        onChange={(date) => onChange(setDateBound(filter, 'toDate', date))}
      />
    </FilterSection>
  );
}

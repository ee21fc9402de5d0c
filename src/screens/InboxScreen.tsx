import type { ReactElement } from 'react';

import { ActiveFilterChips } from '@/components/filters/ActiveFilterChips';
import { FilterSheet } from '@/components/filters/FilterSheet';
import { InboxContent } from '@/components/inbox/InboxContent';
import { InboxHeader } from '@/components/inbox/InboxHeader';
import { InboxSearchBar } from '@/components/inbox/InboxSearchBar';
import { InboxSegments } from '@/components/inbox/InboxSegments';
import { SearchHint } from '@/components/inbox/SearchHint';
import { Screen } from '@/components/ui';
import { useFilterForm } from '@/hooks/inbox/useFilterForm';
import { useFilterLabelContext } from '@/hooks/inbox/useFilterLabelContext';
import { useInbox } from '@/hooks/inbox/useInbox';
import { getFilterCriteria } from '@/services/inbox/filterLabels';
import { useAppSelector } from '@/store/hooks';
import { selectFilter } from '@/store/slices/filterSlice';

export function InboxScreen(): ReactElement {
  const inbox = useInbox();
  const filterForm = useFilterForm();
  const labelContext = useFilterLabelContext();
  const criteria = getFilterCriteria(useAppSelector(selectFilter), labelContext);

  return (
    <Screen>
      <InboxHeader inbox={inbox} />
      <InboxSearchBar filterCount={criteria.length} onOpenFilter={filterForm.open} />
      <InboxSegments inbox={inbox} />
      <ActiveFilterChips criteria={criteria} />
      <SearchHint />
      <InboxContent inbox={inbox} isFiltered={criteria.length > 0} />
      <FilterSheet form={filterForm} labelContext={labelContext} />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getSearchQuery, MIN_SEARCH_LENGTH } from '@/services/inbox/ticketFilter';
import { useAppSelector } from '@/store/hooks';
import { selectFilter } from '@/store/slices/filterSlice';
import { selectSearchText } from '@/store/slices/inboxSlice';

function getHint(searchText: string, hasStatusFilter: boolean): string | null {
  if (searchText.trim() === '') {
    return null;
  }
  if (getSearchQuery(searchText) === '') {
    return `Type at least ${MIN_SEARCH_LENGTH} characters to search`;
  }
  return hasStatusFilter ? 'Searching the statuses you chose' : 'Searching every status';
}

export function SearchHint(): ReactElement | null {
  const hint = useAppSelector((state) =>
    getHint(selectSearchText(state), selectFilter(state).statuses.length > 0),
  );
  if (!hint) {
    return null;
  }
  return (
    <AppText
      variant="meta"
      color="textMuted"
      aria-live="polite"
      style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs }}
    >
      {hint}
    </AppText>
  );
}

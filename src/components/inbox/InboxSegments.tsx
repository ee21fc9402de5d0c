import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import type { Inbox } from '@/hooks/useInbox';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filterChanged, selectFilter } from '@/store/slices/filterSlice';

const SEGMENTS = [
  { assignee: 'anyone', label: 'All open', countKey: 'allOpen' },
  { assignee: 'me', label: 'Mine', countKey: 'mine' },
  { assignee: 'unassigned', label: 'Unassigned', countKey: 'unassigned' },
] as const;

export function InboxSegments({ counts }: Pick<Inbox, 'counts'>): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);

  return (
    <ChipRow role="radiogroup" aria-label="Show tickets">
      {SEGMENTS.map(({ assignee, label, countKey }) => (
        <Chip
          key={assignee}
          role="radio"
          aria-checked={filter.assignee === assignee}
          variant={filter.assignee === assignee ? 'solid' : 'outline'}
          label={label}
          count={counts?.[countKey] || undefined}
          onPress={() => dispatch(filterChanged({ ...filter, assignee }))}
        />
      ))}
    </ChipRow>
  );
}

import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import type { Inbox } from '@/hooks/inbox/useInbox';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filterChanged, selectFilter } from '@/store/slices/filterSlice';

export function InboxSegments({ inbox }: { inbox: Inbox }): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  const { counts, request } = inbox;
  // A search or a status filter can also list finished tickets.
  const segments = [
    {
      assignee: 'anyone',
      label: request.query || request.status ? 'All' : 'All open',
      count: counts?.allOpen,
    },
    { assignee: 'me', label: 'Mine', count: counts?.mine },
    { assignee: 'unassigned', label: 'Unassigned', count: counts?.unassigned },
  ];

  return (
    <ChipRow role="radiogroup" aria-label="Show tickets">
      {segments.map(({ assignee, label, count }) => (
        <Chip
          key={assignee}
          role="radio"
          aria-checked={filter.assignee === assignee}
          variant={filter.assignee === assignee ? 'solid' : 'outline'}
          label={label}
          count={count || undefined}
          onPress={() => dispatch(filterChanged({ ...filter, assignee }))}
        />
      ))}
    </ChipRow>
  );
}

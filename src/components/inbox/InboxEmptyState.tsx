import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import type { ListTicketsApiArg } from '@/api';
import { EmptyState } from '@/components/ui';
import { useAppDispatch } from '@/store/hooks';
import { filterCleared } from '@/store/slices/filterSlice';

interface InboxEmptyStateProps {
  request: ListTicketsApiArg;
  /** Whether anything beyond the segment narrows the list. */
  isFiltered: boolean;
}

export function InboxEmptyState({ request, isFiltered }: InboxEmptyStateProps): ReactElement {
  const dispatch = useAppDispatch();
  const clearFilter = () => dispatch(filterCleared());

  if (request.query) {
    const isNarrowed = isFiltered || Boolean(request.assignee);
    return (
      <EmptyState
        icon={SearchX}
        title="No results"
        description={
          isNarrowed
            ? 'No ticket matches both your search and your filters.'
            : 'Try another word, a name, or a ticket number such as #12.'
        }
        action={isNarrowed ? { label: 'Search all tickets', onPress: clearFilter } : undefined}
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon={SlidersHorizontal}
        title="No tickets match these filters"
        action={{ label: 'Clear filters', onPress: clearFilter }}
      />
    );
  }
  if (request.assignee) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={request.assignee === 'me' ? 'Nothing is assigned to you' : 'Nothing is unassigned'}
        action={{ label: 'Show all open', onPress: clearFilter }}
      />
    );
  }
  return <EmptyState icon={Inbox} title="No tickets yet — new requests will appear here." />;
}

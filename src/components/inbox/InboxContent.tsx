import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, StateScrollView } from '@/components/ui';
import type { Inbox } from '@/hooks/inbox/useInbox';
import { usePendingTask } from '@/hooks/usePendingTask';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { InboxEmptyState } from './InboxEmptyState';
import { TicketList } from './TicketList';
import { TicketListSkeleton } from './TicketListSkeleton';

interface InboxContentProps {
  inbox: Inbox;
  isFiltered: boolean;
}

export function InboxContent({ inbox, isFiltered }: InboxContentProps): ReactElement {
  const { list, request, error } = inbox;
  const isOnline = useAppSelector(selectIsOnline);
  const [isRefreshing, refresh] = usePendingTask(inbox.refresh);

  if (list) {
    return (
      <TicketList
        key={list.requestKey}
        list={list}
        request={request}
        emptyState={<InboxEmptyState request={request} isFiltered={isFiltered} />}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
        onLoadNextPage={inbox.loadNextPage}
      />
    );
  }
  if (!isOnline) {
    return (
      <StateScrollView>
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title={request.query ? 'Search needs a connection' : "This list isn't on your phone yet"}
          description="It loads when you're back online."
        />
      </StateScrollView>
    );
  }
  if (error && !isRefreshing) {
    return (
      <StateScrollView>
        <ErrorState title="Couldn't load tickets" onRetry={refresh} />
      </StateScrollView>
    );
  }
  return <TicketListSkeleton />;
}

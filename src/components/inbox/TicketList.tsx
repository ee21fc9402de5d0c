import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import type { ListTicketsApiArg } from '@/api';
import { Chip, PullToRefresh, StateScrollView } from '@/components/ui';
import { useRowActions } from '@/hooks/inbox/useRowActions';
import { useStableRows } from '@/hooks/inbox/useStableRows';
import { usePendingTask } from '@/hooks/usePendingTask';
import { useStyles } from '@/hooks/useTheme';
import type { TicketList as TicketListData } from '@/store/slices/inboxSlice';
import { formatCount } from '@/utils/text';

import { getStyles } from './TicketList.styles';
import { TicketListFooter } from './TicketListFooter';
import { TicketRow } from './TicketRow';

const SCROLLED_OFFSET = 48;

interface TicketListProps {
  list: TicketListData;
  request: ListTicketsApiArg;
  emptyState: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onLoadNextPage: () => Promise<void>;
}

export function TicketList({
  list,
  request,
  emptyState,
  isRefreshing,
  onRefresh,
  onLoadNextPage,
}: TicketListProps): ReactElement {
  const styles = useStyles(getStyles);
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<string>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPressed, setIsPressed] = useState(false);
  // A native swipe gesture cancels the touch, so it is tracked apart from the press.
  const [isSwiped, setIsSwiped] = useState(false);
  const [isLoadingNextPage, loadNextPage] = usePendingTask(onLoadNextPage);
  const runRowAction = useRowActions();
  const { displayedIds, insertedIds, withheldCount } = useStableRows({
    request,
    ticketIds: list.ticketIds,
    isScrolled,
    isTouched: isPressed || isSwiped,
  });
  useScrollToTop(listRef);

  const openTicket = useCallback(
    (ticketId: string) => navigation.navigate('TicketDetail', { ticketId }),
    [navigation],
  );
  const refreshControl = <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />;
  const hasNextPage = list.nextCursor !== null;

  if (displayedIds.length === 0 && !hasNextPage) {
    return <StateScrollView refreshControl={refreshControl}>{emptyState}</StateScrollView>;
  }
  return (
    <View
      style={styles.container}
      onTouchStart={() => {
        setIsPressed(true);
        // A row that is evicted during a swipe never reports the end of it.
        setIsSwiped(false);
      }}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
    >
      <FlashList
        ref={listRef}
        testID="ticket-list"
        data={displayedIds}
        keyExtractor={(ticketId) => ticketId}
        renderItem={({ item: ticketId }) => (
          <TicketRow
            ticketId={ticketId}
            passage={list.passages[ticketId]}
            searchQuery={request.query ?? undefined}
            isInserted={insertedIds.includes(ticketId)}
            onOpen={openTicket}
            onAction={runRowAction}
            onSwipingChange={setIsSwiped}
          />
        )}
        // It would follow a row that moves to the top. useStableRows holds the position instead.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ListFooterComponent={
          hasNextPage ? (
            <TicketListFooter isLoading={isLoadingNextPage} onLoad={loadNextPage} />
          ) : null
        }
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
        onEndReached={hasNextPage ? loadNextPage : undefined}
        onEndReachedThreshold={1}
      />
      {withheldCount > 0 && (
        <Chip
          variant="solid"
          icon={ArrowUp}
          label={formatCount(withheldCount, 'new ticket')}
          style={styles.newTicketsButton}
          onPress={() => {
            setIsScrolled(false);
            listRef.current?.scrollToOffset({ offset: 0, animated: true });
          }}
        />
      )}
    </View>
  );
}

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { Chip } from '@/components/ui';
import type { useThread } from '@/hooks/thread/useThread';
import { useThreadRows } from '@/hooks/thread/useThreadRows';
import { END_THRESHOLD, useThreadScroll } from '@/hooks/thread/useThreadScroll';
import { useStyles } from '@/hooks/useTheme';
import type { ThreadRow } from '@/services/thread/threadRows';
import { formatCount } from '@/utils/text';

import { getStyles } from './Thread.styles';
import { ThreadItem } from './ThreadItem';
import { ThreadPlaceholder } from './ThreadPlaceholder';
import { ThreadStart } from './ThreadStart';

const VISIBLE_POSITION_CONFIG = { minIndexForVisible: 0, autoscrollToTopThreshold: END_THRESHOLD };

interface ThreadProps {
  ticketId: string;
  thread: ReturnType<typeof useThread>;
  unseenCount: number;
  onAtEndChange: (isAtEnd: boolean) => void;
}

function renderRow({ item }: ListRenderItemInfo<ThreadRow>): ReactElement {
  return <ThreadItem row={item} />;
}

/** The list is inverted, so it opens at the newest message and stays there when it is resized. */
export function Thread({
  ticketId,
  thread,
  unseenCount,
  onAtEndChange,
}: ThreadProps): ReactElement {
  const styles = useStyles(getStyles);
  const rows = useThreadRows(ticketId, thread.messages);
  const { listRef, scrollToEnd, handleScroll } = useThreadScroll(rows, onAtEndChange);

  if (rows.length === 0) {
    return (
      <ThreadPlaceholder contentName="messages" error={thread.error} onRetry={thread.refetch} />
    );
  }
  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="thread"
        tabIndex={0}
        inverted
        data={rows}
        renderItem={renderRow}
        ListFooterComponent={<ThreadStart thread={thread} />}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={VISIBLE_POSITION_CONFIG}
        // Android would clip the row that maintainVisibleContentPosition anchors to.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onEndReached={thread.loadOlderMessages}
      />
      {unseenCount > 0 && (
        <Chip
          variant="solid"
          icon={ArrowDown}
          label={formatCount(unseenCount, 'new message')}
          aria-live="polite"
          style={styles.newMessagePill}
          onPress={scrollToEnd}
        />
      )}
    </View>
  );
}

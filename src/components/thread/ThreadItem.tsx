import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import type { ThreadRow } from '@/services/thread/threadRows';
import { formatDay } from '@/utils/time';

import { StoredMessage } from './StoredMessage';
import { SystemMessage } from './SystemMessage';
import { ThreadDivider } from './ThreadDivider';
import { UnsentMessageBubble } from './UnsentMessageBubble';

const MemoizedStoredMessage = memo(StoredMessage);
const MemoizedSystemMessage = memo(SystemMessage);

function DaySeparator({ createdAt }: { createdAt: string }): ReactElement {
  const now = useCurrentMinute();
  return (
    <ThreadDivider lineColor="background">
      <AppText role="heading" variant="chip" color="textMuted">
        {formatDay(createdAt, now)}
      </AppText>
    </ThreadDivider>
  );
}

export function ThreadItem({ row }: { row: ThreadRow }): ReactElement {
  switch (row.type) {
    case 'day':
      return <DaySeparator createdAt={row.createdAt} />;
    case 'unreadMarker':
      return (
        <ThreadDivider lineColor="accent">
          <AppText variant="chip" weight="700" color="accentText">
            Unread
          </AppText>
        </ThreadDivider>
      );
    case 'unsentMessage':
      return <UnsentMessageBubble message={row.message} />;
    case 'message':
      return row.message.authorType === 'system' ? (
        <MemoizedSystemMessage message={row.message} />
      ) : (
        <MemoizedStoredMessage message={row.message} />
      );
  }
}

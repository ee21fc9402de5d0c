import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Me } from '@/api';
import { Banner, OfflineBanner, ScreenHeader } from '@/components/ui';
import type { Inbox } from '@/hooks/inbox/useInbox';
import { useUnreadCount } from '@/hooks/inbox/useUnreadCount';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import { formatClockTime, formatDate } from '@/utils/time';

import { getStyles } from './InboxHeader.styles';
import { LivePill } from './LivePill';
import { SortButton } from './SortButton';

function describeUnread(unreadCount: number, stores: Me['stores']): string {
  const [firstStore] = stores;
  if (!firstStore) {
    return 'No stores yet';
  }
  if (stores.length === 1) {
    return unreadCount === 0 ? firstStore.name : `${unreadCount} unread at ${firstStore.name}`;
  }
  return `${unreadCount === 0 ? 'Nothing' : unreadCount} unread across ${stores.length} stores`;
}

function describeLastUpdate(loadedAt: number, now: number): string {
  const date = formatDate(loadedAt, now);
  const time = formatClockTime(loadedAt);
  return `Last updated ${date === formatDate(now, now) ? time : `${date}, ${time}`}`;
}

export function InboxHeader({ inbox }: { inbox: Inbox }): ReactElement {
  const styles = useStyles(getStyles);
  const isOnline = useAppSelector(selectIsOnline);
  const user = useAppSelector(selectCurrentUser);
  const unreadCount = useUnreadCount();
  const now = useCurrentMinute();
  const { list, error, refresh } = inbox;
  const isStale = list !== null && (!isOnline || Boolean(error));

  return (
    <>
      <ScreenHeader
        title="Inbox"
        subtitle={
          isStale
            ? describeLastUpdate(list.loadedAt, now)
            : describeUnread(unreadCount, user?.stores ?? [])
        }
        trailing={
          <View style={styles.actions}>
            {isOnline && <LivePill />}
            <SortButton />
          </View>
        }
      />
      {!isOnline && <OfflineBanner style={styles.banner} />}
      {isOnline && isStale && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title="Couldn't update tickets"
          action={{ label: 'Try again', onPress: () => void refresh() }}
          style={styles.banner}
        />
      )}
    </>
  );
}

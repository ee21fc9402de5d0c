import { useNavigation } from '@react-navigation/native';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UnsentTextCard } from '@/components/composer/UnsentTextCard';
import { ThreadPlaceholder } from '@/components/thread/ThreadPlaceholder';
import { EmptyState, Screen, Skeleton, SkeletonGroup, StateScrollView } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { getStyles } from './TicketDetail.styles';
import { getStyles as getHeaderStyles } from './TicketHeader.styles';
import { TicketTopBar } from './TicketTopBar';

interface MissingTicketProps {
  ticketId: string;
  isUnavailable: boolean;
  error: unknown;
  onRetry: () => void;
}

function HeaderSkeleton(): ReactElement {
  const styles = useStyles(getHeaderStyles);
  return (
    <SkeletonGroup label="Loading header" style={[styles.details, styles.skeleton]}>
      <Skeleton width="80%" height={20} />
      <Skeleton width="60%" height={14} />
      <View style={styles.pickers}>
        {[70, 98, 124].map((width) => (
          <Skeleton key={width} width={width} height={34} radius={RADIUS.tile} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

/** The screen of a ticket that is loading, failed to load, or left the user's stores. */
export function MissingTicket({
  ticketId,
  isUnavailable,
  error,
  onRetry,
}: MissingTicketProps): ReactElement {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isLoading = useAppSelector(selectIsOnline) && !error && !isUnavailable;

  return (
    <Screen style={styles.container}>
      <TicketTopBar title="Ticket" />
      {isLoading && <HeaderSkeleton />}
      <View style={[styles.body, { paddingBottom: insets.bottom }]}>
        {isUnavailable ? (
          <StateScrollView>
            <EmptyState
              icon={TicketX}
              tone="neutral"
              title="This ticket is no longer available"
              description="It moved to a store that you don't support, or your access changed."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
            <UnsentTextCard ticketId={ticketId} />
          </StateScrollView>
        ) : (
          <ThreadPlaceholder contentName="this ticket" error={error} onRetry={onRetry} />
        )}
      </View>
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Ticket } from '@/api';
import { Composer } from '@/components/composer/Composer';
import { RelatedTickets } from '@/components/related/RelatedTickets';
import { Thread } from '@/components/thread/Thread';
import { OfflineBanner, Screen } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSeenMessage } from '@/hooks/thread/useSeenMessage';
import { useThread } from '@/hooks/thread/useThread';
import { useLiveEditToast } from '@/hooks/ticket/useLiveEditToast';
import { usePresence } from '@/hooks/ticket/usePresence';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import type { Activity } from '@/store/slices/presenceSlice';

import { PresenceBar } from './PresenceBar';
import { getStyles } from './TicketDetail.styles';
import { TicketHeader } from './TicketHeader';

export function TicketDetail({ ticket }: { ticket: Ticket }): ReactElement {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const isOnline = useAppSelector(selectIsOnline);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [activity, setActivity] = useState<Activity>('viewing');
  const [toastOffset, setToastOffset] = useState<number>();

  const thread = useThread(ticket.id);
  const { seenMessage, unseenCount, setIsAtEnd } = useSeenMessage(thread);
  const viewers = usePresence(ticket.id, activity);
  useLiveEditToast(ticket.id, toastOffset);

  return (
    // The keyboard covers the bottom inset, so the offset takes it out of the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen style={[styles.container, { paddingBottom: insets.bottom }]}>
        <TicketHeader ticket={ticket} isCollapsed={isKeyboardVisible} />
        {seenMessage && (
          <RelatedTickets
            ticket={ticket}
            seenMessage={seenMessage}
            isCollapsed={isKeyboardVisible}
          />
        )}
        <View
          style={styles.body}
          onLayout={({ nativeEvent }) => setToastOffset(nativeEvent.layout.y + SPACING.ms)}
        >
          {!isOnline && <OfflineBanner style={styles.offlineBanner} />}
          <Thread
            ticketId={ticket.id}
            thread={thread}
            unseenCount={unseenCount}
            onAtEndChange={setIsAtEnd}
          />
          <PresenceBar viewers={viewers} />
        </View>
        <Composer
          ticketId={ticket.id}
          lastSeenMessageId={seenMessage?.id}
          onActivityChange={setActivity}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

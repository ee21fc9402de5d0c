import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText, Badge, Chip } from '@/components/ui';
import { useOpenTicket } from '@/hooks/ticket/useOpenTicket';
import { useStyles } from '@/hooks/useTheme';
import type { GroupSend } from '@/services/related/groupReply';
import {
  selectSendResult,
  selectUnseenReplies,
  type SendResult,
} from '@/services/related/sendResult';
import { retryUnsentMessage, sendHeldMessage } from '@/services/sending/submitMessage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsentMessage } from '@/store/slices/unsentMessagesSlice';

import { MessageExcerpt } from './MessageExcerpt';
import { getStyles } from './RelatedTickets.styles';
import { TicketSummary } from './TicketSummary';

const RESULT_BADGES: Record<SendResult, ComponentProps<typeof Badge>> = {
  sending: { label: 'Sending…', tone: 'neutral', icon: Clock },
  sent: { label: 'Sent', tone: 'success', icon: Check },
  held: { label: 'Held', tone: 'warning', icon: CirclePause },
  failed: { label: 'Failed', tone: 'danger', icon: CircleAlert },
  undelivered: { label: 'Not delivered', tone: 'danger', icon: CircleAlert },
};

interface GroupResultRowProps {
  send: GroupSend;
  onLeave: () => void;
}

export function GroupResultRow({ send, onLeave }: GroupResultRowProps): ReactElement {
  const styles = useStyles(getStyles);
  const dispatch = useAppDispatch();
  const openTicket = useOpenTicket();
  const { ticket, clientMessageId } = send;
  const result = useAppSelector((state) => selectSendResult(state, send));
  const unseenReplies = useAppSelector((state) => selectUnseenReplies(state, send), shallowEqual);
  const errorMessage = useAppSelector(
    (state) => selectUnsentMessage(state, clientMessageId)?.errorMessage,
  );

  return (
    <View aria-live="polite" style={styles.listItem}>
      <TicketSummary
        ticket={ticket}
        description={`#${ticket.number} · ${ticket.requesterName}`}
        trailing={<Badge {...RESULT_BADGES[result]} />}
      />
      {errorMessage ? (
        <AppText variant="meta" color={result === 'held' ? 'warning' : 'danger'}>
          {errorMessage}
        </AppText>
      ) : null}
      {result === 'held' &&
        unseenReplies.map((reply) => <MessageExcerpt key={reply.id} message={reply} />)}
      {result !== 'sending' && result !== 'sent' && (
        <View style={styles.chips}>
          {result === 'held' && (
            <Chip
              label="Send anyway"
              variant="tinted"
              onPress={() => dispatch(sendHeldMessage(clientMessageId))}
            />
          )}
          {result === 'failed' && (
            <Chip
              label="Retry"
              variant="tinted"
              onPress={() => dispatch(retryUnsentMessage(clientMessageId))}
            />
          )}
          <Chip
            label={`Open #${ticket.number}`}
            onPress={() => {
              onLeave();
              openTicket(ticket.id);
            }}
          />
        </View>
      )}
    </View>
  );
}

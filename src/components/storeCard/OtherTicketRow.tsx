import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { AppText, StatusChip, Touchable } from '@/components/ui';
import { useOpenTicket } from '@/hooks/ticket/useOpenTicket';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useStyles } from '@/hooks/useTheme';
import { formatRelativeTime } from '@/utils/time';

import { getStyles } from './StoreCard.styles';

export function OtherTicketRow({ ticket }: { ticket: Ticket }): ReactElement {
  const styles = useStyles(getStyles);
  const openTicket = useOpenTicket();
  const now = useCurrentMinute();
  return (
    <Touchable style={[styles.row, styles.ticketRow]} onPress={() => openTicket(ticket.id)}>
      <View style={styles.texts}>
        <AppText weight="600" numberOfLines={2}>
          {ticket.subject}
        </AppText>
        <AppText variant="meta" color="textMuted" numberOfLines={1}>
          #{ticket.number} · {formatRelativeTime(ticket.lastMessageAt, now)} ·{' '}
          {ticket.requesterName}
        </AppText>
      </View>
      <StatusChip status={ticket.status} />
    </Touchable>
  );
}

import type { ReactElement } from 'react';

import type { ResolvedRelatedTicket } from '@/api';
import { StatusChip, Touchable } from '@/components/ui';
import { useOpenTicket } from '@/hooks/ticket/useOpenTicket';
import { useStyles } from '@/hooks/useTheme';
import { copyText } from '@/utils/clipboard';

import { MessageExcerpt } from './MessageExcerpt';
import { getStyles } from './RelatedTickets.styles';
import { TicketSummary } from './TicketSummary';

const MAX_LINE_COUNT = 8;

export function ResolvedTicketRow({ ticket, resolvingReply }: ResolvedRelatedTicket): ReactElement {
  const styles = useStyles(getStyles);
  const openTicket = useOpenTicket();
  return (
    <Touchable
      style={styles.card}
      onPress={() => openTicket(ticket.id)}
      onLongPress={() => copyText(resolvingReply.body)}
    >
      <TicketSummary ticket={ticket} trailing={<StatusChip status={ticket.status} />} />
      <MessageExcerpt message={resolvingReply} numberOfLines={MAX_LINE_COUNT} />
    </Touchable>
  );
}

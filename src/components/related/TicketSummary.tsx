import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { AppText } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './RelatedTickets.styles';

interface TicketSummaryProps {
  ticket: Ticket;
  /** Defaults to the ticket's number and subject. */
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TicketSummary({
  ticket,
  description = `#${ticket.number} · ${ticket.subject}`,
  leading,
  trailing,
}: TicketSummaryProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText weight="600" numberOfLines={2}>
          {ticket.storeName}
        </AppText>
        <AppText variant="meta" color="textMuted">
          {description}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

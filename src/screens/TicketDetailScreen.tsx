import type { ReactElement } from 'react';

import { MissingTicket } from '@/components/ticket/MissingTicket';
import { TicketDetail } from '@/components/ticket/TicketDetail';
import { useTicket } from '@/hooks/ticket/useTicket';
import type { RootStackScreenProps } from '@/navigation/types';

export function TicketDetailScreen({ route }: RootStackScreenProps<'TicketDetail'>): ReactElement {
  const { ticketId } = route.params;
  const { ticket, isUnavailable, error, refetch } = useTicket(ticketId);

  if (!ticket) {
    return (
      <MissingTicket
        ticketId={ticketId}
        isUnavailable={isUnavailable}
        error={error}
        onRetry={refetch}
      />
    );
  }
  return <TicketDetail key={ticket.id} ticket={ticket} />;
}

import type { ReactElement } from 'react';

import { MissingTicket } from '@/components/ticket/MissingTicket';
import { TicketDetail } from '@/components/ticket/TicketDetail';
import { useTicket } from '@/hooks/useTicket';
import type { RootStackScreenProps } from '@/navigation/types';

export function TicketDetailScreen({ route }: RootStackScreenProps<'TicketDetail'>): ReactElement {
  const { ticket, isUnavailable, error, refetch } = useTicket(route.params.ticketId);

  if (!ticket) {
    return <MissingTicket isUnavailable={isUnavailable} error={error} onRetry={refetch} />;
  }
  return <TicketDetail key={ticket.id} ticket={ticket} />;
}

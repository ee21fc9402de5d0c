import type { Ticket } from '@/api';

export interface TicketSheetProps {
  ticket: Ticket;
  isVisible: boolean;
  onClose: () => void;
}

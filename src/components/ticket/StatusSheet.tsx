import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import type { Ticket } from '@/api';
import { IconTile, OptionSheet, type SheetOption } from '@/components/ui';
import { STATUS_DISPLAY } from '@/constants/tickets';
import { useUpdateTicket } from '@/hooks/ticket/useUpdateTicket';

import type { TicketSheetProps } from './ticketSheetProps';

const STATUS_DETAILS: Record<Ticket['status'], { icon: LucideIcon; description: string }> = {
  new: { icon: Inbox, description: 'Nobody has answered yet' },
  open: { icon: CircleDot, description: 'We are working on it' },
  pending: { icon: Clock, description: 'Waiting for the requester' },
  on_hold: { icon: CirclePause, description: 'Waiting for a part or a supplier' },
  resolved: { icon: CircleCheck, description: 'Fixed, unless they write back' },
  closed: { icon: Archive, description: 'Finished and filed away' },
};

export function getStatusOptions(ticket: Ticket): SheetOption<Ticket['status']>[] {
  return ticket.allowedStatuses.map((status) => ({
    value: status,
    label: STATUS_DISPLAY[status].label,
    description: STATUS_DETAILS[status].description,
    leading: <IconTile icon={STATUS_DETAILS[status].icon} tone={STATUS_DISPLAY[status].tone} />,
  }));
}

export function StatusSheet({ ticket, ...sheetProps }: TicketSheetProps): ReactElement {
  const updateTicket = useUpdateTicket();
  return (
    <OptionSheet
      title="Status"
      options={getStatusOptions(ticket)}
      selectedValues={[ticket.status]}
      onSelect={(status) => status !== ticket.status && updateTicket(ticket.id, { status })}
      {...sheetProps}
    />
  );
}

import type { ReactElement } from 'react';

import { IconTile, OptionSheet } from '@/components/ui';
import { PRIORITIES, PRIORITY_DISPLAY } from '@/constants/tickets';
import { useUpdateTicket } from '@/hooks/ticket/useUpdateTicket';

import type { TicketSheetProps } from './ticketSheetProps';

const PRIORITY_OPTIONS = [...PRIORITIES].reverse().map((priority) => {
  const { label, icon, tone } = PRIORITY_DISPLAY[priority];
  return {
    value: priority,
    label,
    description: priority === 'urgent' ? 'Rings in quiet hours too' : undefined,
    leading: <IconTile icon={icon} tone={tone} />,
  };
});

export function PrioritySheet({ ticket, ...sheetProps }: TicketSheetProps): ReactElement {
  const updateTicket = useUpdateTicket();
  return (
    <OptionSheet
      title="Priority"
      options={PRIORITY_OPTIONS}
      selectedValues={[ticket.priority]}
      onSelect={(priority) => priority !== ticket.priority && updateTicket(ticket.id, { priority })}
      {...sheetProps}
    />
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';

import { useListAssigneeOptionsQuery } from '@/api';
import { SheetPlaceholder } from '@/components/ticket/SheetPlaceholder';
import type { TicketSheetProps } from '@/components/ticket/ticketSheetProps';
import { Avatar, OptionSheet } from '@/components/ui';
import { useAssignTicket } from '@/hooks/useAssignTicket';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

import { describeAgentOption, describeAssignee, describeLeadOption } from './assigneeText';

export function AssignSheet({ ticket, isVisible, onClose }: TicketSheetProps): ReactElement {
  const user = useAppSelector(selectCurrentUser);
  const assignTicket = useAssignTicket();
  const query = useListAssigneeOptionsQuery(isVisible ? { ticketId: ticket.id } : skipToken);
  const isLead = user?.role === 'lead';

  // A claim that lands while the sheet is open must end in a 409, not in an accidental takeover.
  const [expectedAssigneeId, setExpectedAssigneeId] = useState(ticket.assigneeId);
  if (!isVisible && expectedAssigneeId !== ticket.assigneeId) {
    setExpectedAssigneeId(ticket.assigneeId);
  }

  // An agent's one option depends on the assignee, so a cached one may be the opposite action.
  const isStale = !isLead && (query.isFetching || query.isError);
  const options = isStale ? undefined : query.data?.items;

  function selectAssignee(assigneeId: string | null): void {
    if (assigneeId === ticket.assigneeId) return;
    const assignee = options?.find((option) => option.assigneeId === assigneeId);
    void assignTicket(ticket.id, {
      assigneeId,
      assigneeName: assignee?.assigneeId ? assignee.name : null,
      expectedAssigneeId,
    });
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      title={`Assign #${ticket.number}`}
      subtitle={
        isLead ? `Staff with access to ${ticket.storeName}` : describeAssignee(ticket, user?.id)
      }
      options={(options ?? []).map((option) => ({
        value: option.assigneeId,
        ...(isLead ? describeLeadOption(option, user.id) : describeAgentOption(option)),
        leading: (
          <Avatar
            name={option.assigneeId && option.name}
            size={40}
            tone={option.assigneeId === user?.id ? 'solid' : undefined}
          />
        ),
      }))}
      optionRole={isLead ? 'radio' : 'button'}
      selectedValues={isLead ? [ticket.assigneeId] : []}
      onSelect={selectAssignee}
      onClose={onClose}
    >
      {!options && <SheetPlaceholder contentName="staff" query={query} rowCount={isLead ? 3 : 1} />}
    </OptionSheet>
  );
}

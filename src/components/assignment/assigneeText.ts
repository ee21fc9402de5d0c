import type { AssigneeOption, Ticket } from '@/api';
import { formatCount } from '@/utils/text';

type OptionText = { label: string; description: string };

const UNASSIGN_DESCRIPTION = 'Return it to the shared queue';

export function describeAssignee(ticket: Ticket, userId: string | undefined): string {
  if (ticket.assigneeId === null) return 'Nobody has this ticket yet';
  return ticket.assigneeId === userId
    ? 'You have this ticket'
    : `${ticket.assigneeName} has this ticket`;
}

export function describeAgentOption({ assigneeId, unresolvedCount }: AssigneeOption): OptionText {
  if (assigneeId === null) return { label: 'Unassign (self)', description: UNASSIGN_DESCRIPTION };
  return {
    label: 'Assign to me',
    description: `You have ${formatCount(unresolvedCount, 'unresolved ticket')}`,
  };
}

export function describeLeadOption(option: AssigneeOption, userId: string | undefined): OptionText {
  const { assigneeId, name, role, unresolvedCount } = option;
  if (assigneeId === null) return { label: 'Unassigned', description: UNASSIGN_DESCRIPTION };
  return {
    label: assigneeId === userId ? `${name} (you)` : name,
    description: `${role === 'lead' ? 'Team lead' : 'Agent'} · ${unresolvedCount} unresolved`,
  };
}

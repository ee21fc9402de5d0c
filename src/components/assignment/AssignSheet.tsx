import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AssigneeOption } from '@/api';
import type { TicketSheetProps } from '@/components/ticket/ticketSheetProps';
import { Avatar, OptionRow, OptionSheet, SheetPlaceholder } from '@/components/ui';
import { useAssigneeOptions } from '@/hooks/ticket/useAssigneeOptions';
import { useStyles } from '@/hooks/useTheme';

import { describeAgentOption, describeAssignee, describeLeadOption } from './assigneeText';
import { getStyles } from './AssignSheet.styles';

export function AssignSheet({ ticket, isVisible, onClose }: TicketSheetProps): ReactElement {
  const styles = useStyles(getStyles);
  const { query, options, userId, isLead, selectOption } = useAssigneeOptions(ticket, isVisible);
  const staffOptions = options?.filter(({ assigneeId }) => assigneeId !== null) ?? [];
  const unassignOption = options?.find(({ assigneeId }) => assigneeId === null);
  const role = isLead ? 'radio' : 'button';

  function getRowProps(option: AssigneeOption) {
    const { assigneeId, name } = option;
    const tone = assigneeId === userId ? 'solid' : undefined;
    return {
      ...(isLead ? describeLeadOption(option, userId) : describeAgentOption(option)),
      leading: <Avatar name={assigneeId === null ? null : name} size={40} tone={tone} />,
    };
  }

  function selectStaffOption(assigneeId: string | null): void {
    const option = staffOptions.find((candidate) => candidate.assigneeId === assigneeId);
    if (option) selectOption(option);
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      title={`Assign #${ticket.number}`}
      subtitle={
        isLead ? `Staff with access to ${ticket.storeName}` : describeAssignee(ticket, userId)
      }
      options={staffOptions.map((option) => ({ value: option.assigneeId, ...getRowProps(option) }))}
      optionRole={role}
      selectedValues={isLead ? [ticket.assigneeId] : []}
      onSelect={selectStaffOption}
      onClose={onClose}
    >
      {!options && <SheetPlaceholder contentName="staff" query={query} rowCount={isLead ? 3 : 1} />}
      {unassignOption && isLead && <View style={styles.separator} />}
      {unassignOption && (
        <OptionRow
          role={role}
          isSelected={isLead && ticket.assigneeId === null}
          onPress={() => {
            selectOption(unassignOption);
            onClose();
          }}
          {...getRowProps(unassignOption)}
        />
      )}
    </OptionSheet>
  );
}

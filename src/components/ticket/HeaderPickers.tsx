import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { Avatar, Icon } from '@/components/ui';
import { TONES } from '@/constants/theme';
import { PRIORITY_DISPLAY, STATUS_DISPLAY } from '@/constants/tickets';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

import { PickerButton } from './PickerButton';
import { getStyles } from './TicketHeader.styles';

const MIN_WIDTH_FOR_ASSIGNEE_NAME = 360;

export type PickerName = 'status' | 'priority' | 'assignee';

interface HeaderPickersProps {
  ticket: Ticket;
  disabled: boolean;
  onOpen: (pickerName: PickerName) => void;
}

export function HeaderPickers({ ticket, disabled, onOpen }: HeaderPickersProps): ReactElement {
  const styles = useStyles(getStyles);
  const isOwnTicket = useAppSelector(selectCurrentUser)?.id === ticket.assigneeId;
  const isNarrow = useIsNarrowScreen(MIN_WIDTH_FOR_ASSIGNEE_NAME);
  const status = STATUS_DISPLAY[ticket.status];
  const priority = PRIORITY_DISPLAY[ticket.priority];

  return (
    <View style={[styles.pickers, isNarrow && styles.wrapping]}>
      <PickerButton
        fieldName="Status"
        value={status.label}
        tone={status.tone}
        disabled={disabled}
        onPress={() => onOpen('status')}
      />
      <PickerButton
        fieldName="Priority"
        value={priority.label}
        tone={priority.tone}
        leading={<Icon icon={priority.icon} color={TONES[priority.tone].foreground} size={15} />}
        disabled={disabled}
        onPress={() => onOpen('priority')}
      />
      <PickerButton
        fieldName="Assignee"
        value={ticket.assigneeName ?? 'Unassigned'}
        isValueHidden={isNarrow}
        tone="neutral"
        leading={
          <Avatar name={ticket.assigneeName} size={24} tone={isOwnTicket ? 'solid' : undefined} />
        }
        style={styles.assigneePicker}
        disabled={disabled}
        onPress={() => onOpen('assignee')}
      />
    </View>
  );
}

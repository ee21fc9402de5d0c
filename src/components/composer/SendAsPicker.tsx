import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { getStatusOptions } from '@/components/ticket/StatusSheet';
import { AppText, Icon, IconTile, OptionRow, OptionSheet, Touchable } from '@/components/ui';
import { STATUS_DISPLAY } from '@/constants/tickets';
import { useStyles } from '@/hooks/useTheme';
import { DEFAULT_REPLY_STATUS } from '@/services/sending/rules';
import type { SendOptions } from '@/store/draftMerging';

import { getStyles, TRIGGER_HIT_SLOP } from './SendAsPicker.styles';

interface SendAsPickerProps {
  ticket: Ticket;
  options: SendOptions;
  onChange: (changes: Partial<SendOptions>) => void;
}

export function SendAsPicker({ ticket, options, onChange }: SendAsPickerProps): ReactElement {
  const styles = useStyles(getStyles);
  const [isOpen, setIsOpen] = useState(false);
  const status = options.status ?? DEFAULT_REPLY_STATUS;
  const { label } = STATUS_DISPLAY[status];

  return (
    <>
      <Touchable
        aria-label={`Send as ${label}${options.assignToMe ? ', and assign to me' : ''}`}
        hitSlop={TRIGGER_HIT_SLOP}
        style={styles.trigger}
        onPress={() => setIsOpen(true)}
      >
        {options.assignToMe && <Icon icon={UserCheck} color="accentText" size={15} />}
        <AppText variant="meta" color="textMuted" maxFontSizeMultiplier={1.5}>
          Send as{' '}
          <AppText variant="meta" weight="600" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </AppText>
        <Icon icon={ChevronDown} size={15} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title="Send as"
        subtitle="The ticket's status after your reply"
        options={getStatusOptions(ticket)}
        selectedValues={[status]}
        onSelect={(value) => onChange({ status: value })}
        onClose={() => setIsOpen(false)}
      >
        {ticket.assigneeId === null && (
          <View style={styles.assignment}>
            <OptionRow
              role="checkbox"
              label="Also assign to me"
              description="Nobody has this ticket yet"
              leading={<IconTile icon={UserCheck} />}
              isSelected={options.assignToMe}
              onPress={() => onChange({ assignToMe: !options.assignToMe })}
            />
          </View>
        )}
      </OptionSheet>
    </>
  );
}

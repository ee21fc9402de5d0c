import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SavedRepliesSheet } from '@/components/savedReplies/SavedRepliesSheet';
import { Button, Chip, SectionLabel, Sheet, TextField } from '@/components/ui';
import { STATUS_DISPLAY } from '@/constants/tickets';
import type { GroupReplyFlow } from '@/hooks/useGroupReply';
import { useStyles } from '@/hooks/useTheme';
import { formatCount } from '@/utils/text';

import { getStyles } from './RelatedTickets.styles';

export function GroupReplySheet({ flow }: { flow: GroupReplyFlow }): ReactElement {
  const styles = useStyles(getStyles);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Sheet
      isVisible={flow.step === 'write'}
      title={`Reply to ${formatCount(flow.tickets.length, 'ticket')}`}
      subtitle="Each requester gets a separate message"
      footer={
        <>
          <Button
            label="Back"
            variant="secondary"
            style={styles.secondaryButton}
            onPress={() => flow.setStep('select')}
          />
          <Button
            label="Review"
            disabled={!flow.isBodyValid}
            style={styles.primaryButton}
            onPress={() => flow.setStep('confirm')}
          />
        </>
      }
      onClose={() => flow.setStep(null)}
    >
      <TextField
        label="Reply to all"
        hint="{requester}, {store}, {ticket} and {agent} are filled in for each one."
        value={flow.body}
        error={flow.lengthError}
        multiline
        onChangeText={flow.setBody}
      />
      <Chip
        label="Saved replies"
        icon={MessageSquareText}
        style={styles.inlineButton}
        onPress={() => setIsPickerVisible(true)}
      />
      <View style={styles.section}>
        <SectionLabel>Send as</SectionLabel>
        <View role="radiogroup" aria-label="Send as" style={styles.chips}>
          {flow.statuses.map((status) => (
            <Chip
              key={status}
              role="radio"
              label={STATUS_DISPLAY[status].label}
              isChecked={status === flow.status}
              onPress={() => flow.setStatus(status)}
            />
          ))}
        </View>
      </View>
      <SavedRepliesSheet
        isVisible={isPickerVisible}
        onSelect={(savedBody) => flow.setBody(`${flow.body.trimEnd()}\n\n${savedBody}`.trimStart())}
        onClose={() => setIsPickerVisible(false)}
      />
    </Sheet>
  );
}

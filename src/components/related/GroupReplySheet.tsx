import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PlaceholderTextField } from '@/components/savedReplies/PlaceholderTextField';
import { SavedRepliesSheet } from '@/components/savedReplies/SavedRepliesSheet';
import { AppText, Button, Chip, IconButton, Sheet } from '@/components/ui';
import { STATUS_DISPLAY } from '@/constants/tickets';
import type { GroupReplyFlow } from '@/hooks/related/useGroupReply';
import { useStyles } from '@/hooks/useTheme';
import { formatCount, joinTexts } from '@/utils/text';

import { getStyles } from './RelatedTickets.styles';

export function GroupReplySheet({ flow }: { flow: GroupReplyFlow }): ReactElement {
  const styles = useStyles(getStyles);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Sheet
      isVisible={flow.step === 'write'}
      title={`Reply to ${formatCount(flow.tickets.length, 'ticket')}`}
      subtitle="Sent separately to each"
      headerAction={
        <IconButton
          icon={MessageSquareText}
          label="Saved replies"
          tone="accent"
          size={32}
          onPress={() => setIsPickerVisible(true)}
        />
      }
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
      <View style={styles.section}>
        <AppText variant="meta" weight="600" color="textMuted">
          Send as
        </AppText>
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
      <PlaceholderTextField
        label="Reply to all"
        placeholder="Hi {requester}, …"
        value={flow.body}
        error={flow.lengthError}
        onChangeText={flow.setBody}
      />
      <SavedRepliesSheet
        isVisible={isPickerVisible}
        onSelect={(savedBody) => flow.setBody(joinTexts(flow.body.trimEnd(), savedBody))}
        onClose={() => setIsPickerVisible(false)}
      />
    </Sheet>
  );
}

import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeliveryLabel } from '@/components/thread/DeliveryLabel';
import { AppText, Button, Icon, TextButton } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles } from '@/hooks/useTheme';
import { moveToComposer } from '@/services/sending/editUnsentMessage';
import { retryUnsentMessage, sendHeldMessage } from '@/services/sending/submitMessage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import type { UnsentMessage } from '@/store/slices/unsentMessagesSlice';

import { getStyles } from './UnsentMessageActions.styles';

/** The state of an unsent message and what the user can do about it. Goes under its bubble. */
export function UnsentMessageActions({ message }: { message: UnsentMessage }): ReactElement {
  const styles = useStyles(getStyles);
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { clientMessageId, state, errorMessage } = message;
  const editMessage = () => dispatch(moveToComposer(clientMessageId));
  useAnnouncement(state === 'sending' ? null : 'Your message was not sent');

  if (state === 'sending') return <DeliveryLabel state="sending" />;

  if (state === 'failed') {
    return (
      <View style={styles.failure}>
        <View style={styles.failureActions}>
          <TextButton label="Edit" onPress={editMessage} />
          <DeliveryLabel
            state="failed"
            onRetry={() => void dispatch(retryUnsentMessage(clientMessageId))}
          />
        </View>
        {errorMessage && (
          <AppText variant="caption" color="textMuted" style={styles.failureReason}>
            {errorMessage}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View role="alert" style={styles.heldCard}>
      <View style={styles.heldSummary}>
        <Icon icon={CirclePause} color="warning" />
        <View style={styles.heldTexts}>
          <AppText variant="snippet" weight="600" color="warning">
            Not sent yet
          </AppText>
          <AppText variant="meta" color="warning">
            {errorMessage}
          </AppText>
        </View>
      </View>
      <View style={styles.heldButtons}>
        <Button
          label="Edit"
          variant="secondary"
          size="compact"
          style={styles.editButton}
          onPress={editMessage}
        />
        <Button
          label="Send anyway"
          variant="warning"
          size="compact"
          disabled={!isOnline}
          style={styles.sendButton}
          onPress={() => void dispatch(sendHeldMessage(clientMessageId))}
        />
      </View>
    </View>
  );
}

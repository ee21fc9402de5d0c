import Lock from 'lucide-react-native/icons/lock';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { AiButtons } from '@/components/ai/AiButtons';
import { AiErrorBanner } from '@/components/ai/AiErrorBanner';
import { AiPreviewSheet } from '@/components/ai/AiPreviewSheet';
import { AppText, Button, SegmentedControl } from '@/components/ui';
import { useAiDraft } from '@/hooks/composer/useAiDraft';
import { useComposer } from '@/hooks/composer/useComposer';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useStyles } from '@/hooks/useTheme';
import { getSendOptions } from '@/services/sending/rules';
import { useAppSelector } from '@/store/hooks';
import { selectTicketById } from '@/store/slices/ticketsSlice';

import { AttachmentTray } from './AttachmentTray';
import { getStyles } from './Composer.styles';
import { ComposerInput } from './ComposerInput';
import { DraftNotice } from './DraftNotice';
import { InsertButtons } from './InsertButtons';
import { SendAsPicker } from './SendAsPicker';

const KIND_OPTIONS = [
  { value: 'reply' as const, label: 'Reply', icon: Reply },
  { value: 'note' as const, label: 'Note', icon: Lock },
];

interface ComposerProps {
  ticketId: string;
  /** The newest message that the thread has displayed. A later reply holds the send. */
  lastSeenMessageId: string | undefined;
  onActivityChange?: (activity: 'viewing' | 'replying') => void;
}

export function Composer({ ticketId, ...formProps }: ComposerProps): ReactElement | null {
  const ticket = useAppSelector((state) => selectTicketById(state, ticketId));
  return ticket ? <ComposerForm key={ticketId} ticket={ticket} {...formProps} /> : null;
}

function ComposerForm({
  ticket,
  lastSeenMessageId,
  onActivityChange,
}: Omit<ComposerProps, 'ticketId'> & { ticket: Ticket }): ReactElement {
  const styles = useStyles(getStyles);
  const { draft, isOnline, ...composer } = useComposer(ticket, lastSeenMessageId);
  const ai = useAiDraft(ticket.id, draft);
  const isNarrow = useIsNarrowScreen();
  const isNote = draft.kind === 'note';

  const activity = !isNote && draft.body.trim() !== '' ? 'replying' : 'viewing';
  useEffect(() => {
    onActivityChange?.(activity);
  }, [activity, onActivityChange]);

  return (
    <View style={[styles.composer, isNote && styles.noteComposer]}>
      {ai.request?.state === 'failed' && (
        <AiErrorBanner
          request={ai.request}
          draft={draft}
          onRetry={ai.requestDraft}
          onDismiss={ai.closeRequest}
        />
      )}
      <View style={styles.row}>
        <SegmentedControl
          label="Message type"
          options={isNarrow ? KIND_OPTIONS.map(({ icon, ...option }) => option) : KIND_OPTIONS}
          value={draft.kind}
          onChange={composer.setKind}
        />
        {isNote ? (
          <AppText variant="meta" weight="600" color="warning" maxFontSizeMultiplier={1.5}>
            Staff only
          </AppText>
        ) : (
          <SendAsPicker
            ticket={ticket}
            options={getSendOptions(draft, ticket)}
            onChange={composer.setSendOptions}
          />
        )}
      </View>
      <AttachmentTray ticketId={ticket.id} attachments={draft.attachments} />
      <ComposerInput draft={draft} onChangeText={composer.setBody}>
        <InsertButtons
          ticket={ticket}
          isDraftEmpty={draft.body === ''}
          onInsertText={composer.appendText}
        />
      </ComposerInput>
      <DraftNotice
        draft={draft}
        isOnline={isOnline}
        isWaitingForThread={composer.isWaitingForThread}
        onUndoAiDraft={ai.canUndo ? ai.undoResult : undefined}
      />
      <View style={styles.row}>
        <AiButtons draft={draft} onRequest={ai.requestDraft} />
        <Button
          label={isNote ? 'Add note' : 'Send'}
          icon={isNote ? Lock : Send}
          variant={isNote ? 'warning' : 'primary'}
          size="compact"
          disabled={!composer.canSend}
          style={styles.sendButton}
          onPress={() => void composer.sendDraft()}
        />
      </View>
      {ai.request && (
        <AiPreviewSheet
          request={ai.request}
          onUse={ai.applyResult}
          onRetry={ai.requestDraft}
          onClose={ai.closeRequest}
        />
      )}
    </View>
  );
}

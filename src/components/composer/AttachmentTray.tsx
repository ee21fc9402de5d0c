import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import type { OutgoingAttachment } from '@/services/adapters/files';
import { useAppDispatch } from '@/store/hooks';
import { attachmentRemoved } from '@/store/slices/draftsSlice';

import { getStyles } from './AttachmentTray.styles';
import { AttachmentTrayItem } from './AttachmentTrayItem';

interface AttachmentTrayProps {
  ticketId: string;
  attachments: OutgoingAttachment[];
}

export function AttachmentTray({
  ticketId,
  attachments,
}: AttachmentTrayProps): ReactElement | null {
  const styles = useStyles(getStyles);
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ScrollView>(null);
  if (attachments.length === 0) return null;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tray}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {attachments.map((attachment) => (
        <AttachmentTrayItem
          key={attachment.id}
          attachment={attachment}
          onRemove={() => dispatch(attachmentRemoved({ ticketId, attachmentId: attachment.id }))}
        />
      ))}
    </ScrollView>
  );
}

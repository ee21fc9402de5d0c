import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { PRESSED_OPACITY } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';
import { copyText } from '@/utils/clipboard';

import { getStyles } from './MessageBubble.styles';
import { type BubbleMessage, MessageByline, NoteByline } from './MessageByline';
import { MessageText } from './MessageText';

const COPY_ACTIONS = [{ name: 'copy', label: 'Copy text' }];

interface MessageBubbleProps {
  message: BubbleMessage;
  isFailed?: boolean;
  onPress?: () => void;
  attachments?: ReactNode;
  footer?: ReactNode;
}

function getVariant({ authorType, kind, isAutoReply }: BubbleMessage) {
  if (kind === 'note') return 'note';
  if (authorType === 'staff') return 'staff';
  return isAutoReply ? 'autoReply' : 'requester';
}

/** A request, reply or note, whether stored or still unsent. A long press copies its text. */
export function MessageBubble({
  message,
  isFailed = false,
  onPress,
  attachments,
  footer,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles(getStyles);
  const variant = getVariant(message);
  const isOnAccent = variant === 'staff' && !isFailed;
  const copyBody = () => void copyText(message.body);

  return (
    <View style={[styles.container, message.authorType === 'staff' && styles.staffContainer]}>
      {variant !== 'note' && <MessageByline message={message} />}
      <Pressable
        // As one accessibility element, the bubble would hide its links from a screen reader.
        accessible={false}
        tabIndex={-1}
        style={({ pressed }) => [
          styles.bubble,
          styles[variant],
          isFailed && styles.failed,
          pressed && onPress && { opacity: PRESSED_OPACITY },
        ]}
        onPress={onPress}
        onLongPress={copyBody}
      >
        {variant === 'note' && <NoteByline message={message} />}
        <MessageText
          text={message.body}
          color={isOnAccent ? 'onAccent' : 'text'}
          linkColor={isOnAccent ? 'onAccent' : 'accentText'}
          accessibilityActions={COPY_ACTIONS}
          onAccessibilityAction={copyBody}
          onLinkLongPress={copyBody}
        />
      </Pressable>
      {attachments}
      {footer}
    </View>
  );
}

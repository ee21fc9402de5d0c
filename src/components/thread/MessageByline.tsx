import Bot from 'lucide-react-native/icons/bot';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Message } from '@/api';
import { AppText, IconLabel } from '@/components/ui';
import { useAuthorName } from '@/hooks/thread/useAuthorName';
import { useStyles } from '@/hooks/useTheme';
import { formatClockTime } from '@/utils/time';

import { getStyles } from './MessageByline.styles';

export type BubbleMessage = Pick<
  Message,
  'authorType' | 'authorId' | 'authorName' | 'kind' | 'body' | 'aiAssisted' | 'createdAt'
> &
  Partial<Pick<Message, 'isAutoReply'>>;

export function MessageByline({ message }: { message: BubbleMessage }): ReactElement {
  const styles = useStyles(getStyles);
  const authorName = useAuthorName(message);
  return (
    <View accessible style={styles.byline}>
      {message.aiAssisted && (
        <IconLabel icon={Sparkles} iconColor="accentText" label="AI-assisted" />
      )}
      <AppText variant="chip" numberOfLines={1} style={styles.author}>
        {authorName}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.time}>
        {formatClockTime(message.createdAt)}
      </AppText>
      {message.isAutoReply && <IconLabel icon={Bot} label="Auto-reply" />}
    </View>
  );
}

export function NoteByline({ message }: { message: BubbleMessage }): ReactElement {
  const styles = useStyles(getStyles);
  const authorName = useAuthorName(message);
  return (
    <View accessible style={styles.noteByline}>
      <IconLabel icon={Lock} label="Internal note" color="warning" weight="700" />
      <View style={styles.noteAuthor}>
        {message.aiAssisted && <IconLabel icon={Sparkles} label="AI-assisted" color="warning" />}
        <AppText variant="caption" color="warning" style={styles.author}>
          {authorName} · {formatClockTime(message.createdAt)}
        </AppText>
      </View>
    </View>
  );
}

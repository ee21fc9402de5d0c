import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Message } from '@/api';
import { AppText } from '@/components/ui';
import { useAuthorName } from '@/hooks/thread/useAuthorName';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useStyles } from '@/hooks/useTheme';
import { formatCount } from '@/utils/text';
import { formatRelativeTime } from '@/utils/time';

import { getStyles } from './RelatedTickets.styles';

interface MessageExcerptProps {
  message: Message;
  numberOfLines?: number;
}

export function MessageExcerpt({ message, numberOfLines }: MessageExcerptProps): ReactElement {
  const styles = useStyles(getStyles);
  const now = useCurrentMinute();
  const authorName = useAuthorName(message);
  const { attachments, authorType, body, createdAt } = message;
  const details = [
    authorType === 'staff' ? `${authorName} replied` : authorName,
    formatRelativeTime(createdAt, now),
    attachments.length > 0 && formatCount(attachments.length, 'file'),
  ];

  return (
    <View style={styles.excerpt}>
      <AppText variant="chip" color="textMuted" numberOfLines={1}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="snippet" numberOfLines={numberOfLines}>
        {body.replace(/\s+/g, ' ')}
      </AppText>
    </View>
  );
}

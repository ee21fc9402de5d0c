import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Avatar, PriorityIcon, StatusChip } from '@/components/ui';
import { PRIORITY_DISPLAY } from '@/constants/tickets';
import { useStyles, useTheme } from '@/hooks/useTheme';
import type { TicketRowModel } from '@/services/inbox/rowText';
import { formatRelativeTime } from '@/utils/time';

import { getStyles } from './TicketRowContent.styles';
import { TicketRowMarkers } from './TicketRowMarkers';
import { TicketRowSnippet } from './TicketRowSnippet';

interface TicketRowContentProps {
  row: TicketRowModel;
  isSearchResult: boolean;
}

export function TicketRowContent({ row, isSearchResult }: TicketRowContentProps): ReactElement {
  const styles = useStyles(getStyles);
  const { palette } = useTheme();
  const { ticket, isUnread, now } = row;
  const priorityColor = palette[PRIORITY_DISPLAY[ticket.priority].color];

  return (
    <View style={styles.content}>
      <View style={[styles.priorityBar, { backgroundColor: priorityColor }]} />
      <View style={styles.line}>
        {isUnread && <View testID="unread-dot" style={styles.unreadDot} />}
        <AppText
          variant="rowTitle"
          weight={isUnread ? '700' : '600'}
          numberOfLines={1}
          style={styles.flexibleText}
        >
          {ticket.subject}
        </AppText>
        <AppText
          variant="caption"
          weight={isUnread ? '700' : '500'}
          color={isUnread ? 'accentText' : 'textMuted'}
        >
          {formatRelativeTime(ticket.lastMessageAt, now)}
        </AppText>
      </View>
      <View style={styles.line}>
        <TicketRowSnippet row={row} />
        <TicketRowMarkers row={row} />
      </View>
      <View style={[styles.line, styles.footer]}>
        <AppText variant="meta" color="textMuted" numberOfLines={1} style={styles.flexibleText}>
          {isSearchResult && `#${ticket.number} · `}
          <AppText variant="meta" weight="600">
            {ticket.storeName}
          </AppText>
          {` · ${ticket.requesterName}`}
        </AppText>
        <PriorityIcon priority={ticket.priority} />
        <StatusChip status={ticket.status} />
        <Avatar name={ticket.assigneeName} />
      </View>
    </View>
  );
}

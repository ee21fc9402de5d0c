import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Avatar, Icon, PriorityIcon, StatusChip } from '@/components/ui';
import { PRIORITY_DISPLAY } from '@/constants/tickets';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { findPassage, getWait, type TicketRowModel } from '@/services/inbox/rowText';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import { formatElapsedTime } from '@/utils/time';

import { PassageText } from './PassageText';
import { getStyles } from './TicketRowContent.styles';
import { TicketRowSnippet } from './TicketRowSnippet';
import { TicketRowTime } from './TicketRowTime';

const LARGE_FONT_SCALE = 1.5;
const MIN_WIDTH_FOR_ONE_LINE_SUBJECT = 350;

interface TicketRowContentProps {
  row: TicketRowModel;
  searchQuery: string | undefined;
}

export function TicketRowContent({ row, searchQuery }: TicketRowContentProps): ReactElement {
  const styles = useStyles(getStyles);
  const { palette } = useTheme();
  const { ticket, isUnread, hasDraft, now } = row;
  const isOwnTicket = useAppSelector((state) => selectCurrentUser(state)?.id === ticket.assigneeId);
  const subjectLineCount = useIsNarrowScreen(MIN_WIDTH_FOR_ONE_LINE_SUBJECT) ? 2 : 1;
  const footerLineCount = useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 2 : 1;
  const wait = getWait(ticket, now);
  // The wait usually began with the last message, and then one figure stands for both.
  const isWaitSameAsAge =
    wait !== null &&
    formatElapsedTime(wait.since, now) === formatElapsedTime(ticket.lastMessageAt, now);
  const priorityColor = palette[PRIORITY_DISPLAY[ticket.priority].color];

  return (
    <View style={styles.content}>
      <View style={[styles.priorityBar, { backgroundColor: priorityColor }]} />
      <View style={styles.line}>
        {isUnread && <View testID="unread-dot" style={styles.unreadDot} />}
        <AppText
          variant="rowTitle"
          weight={isUnread ? '700' : '600'}
          numberOfLines={subjectLineCount}
          style={styles.flexibleText}
        >
          {searchQuery ? (
            <PassageText {...findPassage(ticket.subject, searchQuery)} />
          ) : (
            ticket.subject
          )}
        </AppText>
        <TicketRowTime
          time={ticket.lastMessageAt}
          wait={isWaitSameAsAge ? wait : null}
          isUnread={isUnread}
          now={now}
        />
      </View>
      <View style={styles.line}>
        <TicketRowSnippet row={row} />
        {hasDraft && (
          <View style={styles.marker}>
            <Icon icon={Pencil} color="accentText" size={12} strokeWidth={2.5} />
            <AppText variant="chip" color="accentText">
              Draft
            </AppText>
          </View>
        )}
        {wait && !isWaitSameAsAge && (
          <TicketRowTime time={wait.since} wait={wait} isUnread={false} now={now} />
        )}
      </View>
      <View style={[styles.line, styles.footer]}>
        <AppText
          variant="meta"
          color="textMuted"
          numberOfLines={footerLineCount}
          style={styles.flexibleText}
        >
          {searchQuery && `#${ticket.number} · `}
          <AppText variant="meta" weight="600">
            {ticket.storeName}
          </AppText>
          {` · ${ticket.requesterName}`}
        </AppText>
        <PriorityIcon priority={ticket.priority} />
        <StatusChip status={ticket.status} />
        <Avatar name={ticket.assigneeName} tone={isOwnTicket ? 'solid' : undefined} />
      </View>
    </View>
  );
}

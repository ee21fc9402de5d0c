import type { ReactElement } from 'react';

import { AppText } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { shortenPassagePrefix, type TicketRowModel } from '@/services/inbox/rowText';

import { PassageText } from './PassageText';
import { getStyles } from './TicketRowContent.styles';

export function TicketRowSnippet({ row }: { row: TicketRowModel }): ReactElement {
  const styles = useStyles(getStyles);
  const { ticket, passage, isUnread, hasFailedMessage } = row;

  if (passage) {
    return (
      <AppText variant="snippet" color="textMuted" numberOfLines={2} style={styles.flexibleText}>
        <PassageText {...passage} before={shortenPassagePrefix(passage.before)} />
      </AppText>
    );
  }
  return (
    <AppText
      variant="snippet"
      color={isUnread ? 'text' : 'textMuted'}
      numberOfLines={1}
      style={styles.flexibleText}
    >
      {(hasFailedMessage || ticket.hasFailedDelivery) && (
        <AppText variant="snippet" weight="600" color="danger">
          {hasFailedMessage ? 'Not sent · ' : 'Not delivered · '}
        </AppText>
      )}
      {ticket.lastMessageKind === 'note' && (
        <AppText variant="snippet" weight="600" color="warning">
          {'Note · '}
        </AppText>
      )}
      {ticket.lastMessageSnippet}
    </AppText>
  );
}

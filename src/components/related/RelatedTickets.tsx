import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import type { Message, Ticket } from '@/api';
import { MAX_HEADER_FONT_SCALE } from '@/components/ticket/TicketHeader.styles';
import { AppText, Icon, Touchable } from '@/components/ui';
import { useGroupReply } from '@/hooks/related/useGroupReply';
import { useRelatedTickets } from '@/hooks/related/useRelatedTickets';
import { useStyles } from '@/hooks/useTheme';
import { describeRelatedTickets } from '@/services/related/groupReply';

import { GroupConfirmSheet } from './GroupConfirmSheet';
import { GroupReplySheet } from './GroupReplySheet';
import { GroupResultsSheet } from './GroupResultsSheet';
import { getStyles } from './RelatedTickets.styles';
import { RelatedTicketsSheet } from './RelatedTicketsSheet';

interface RelatedTicketsProps {
  ticket: Ticket;
  seenMessage: Message;
  isCollapsed: boolean;
}

/** The entry below the header, and the sheets in which one reply answers several tickets. */
export function RelatedTickets({
  ticket,
  seenMessage,
  isCollapsed,
}: RelatedTicketsProps): ReactElement {
  const styles = useStyles(getStyles);
  const related = useRelatedTickets(ticket.id);
  const flow = useGroupReply(ticket, seenMessage);
  const label = describeRelatedTickets(related) ?? (flow.body ? 'Unsent group reply' : null);

  return (
    <>
      {label && !isCollapsed && (
        <Touchable style={styles.entry} onPress={flow.startSelection}>
          <Icon icon={Layers} color="accentText" size={16} />
          <AppText
            variant="meta"
            weight="600"
            color="accentText"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.texts}
          >
            {label}
          </AppText>
          <Icon icon={ChevronRight} color="accentText" size={16} />
        </Touchable>
      )}
      <RelatedTicketsSheet ticket={ticket} related={related} flow={flow} />
      <GroupReplySheet flow={flow} />
      <GroupConfirmSheet flow={flow} />
      <GroupResultsSheet flow={flow} />
    </>
  );
}

import type { ReactElement } from 'react';

import type { UnresolvedRelatedTicket } from '@/api';
import { SelectionMark, Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { playLightHaptic } from '@/utils/haptics';

import { MessageExcerpt } from './MessageExcerpt';
import { getStyles } from './RelatedTickets.styles';
import { TicketSummary } from './TicketSummary';

const UNSELECTED_LINE_COUNT = 3;

interface UnresolvedTicketRowProps extends UnresolvedRelatedTicket {
  isSelected: boolean;
  onToggle: () => void;
}

/** A ticked row shows its newest message in full, because the send counts it as seen. */
export function UnresolvedTicketRow({
  ticket,
  newestMessage,
  isSelected,
  onToggle,
}: UnresolvedTicketRowProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard]}
      onPress={() => {
        playLightHaptic();
        onToggle();
      }}
    >
      <TicketSummary
        ticket={ticket}
        trailing={<SelectionMark role="checkbox" isSelected={isSelected} />}
      />
      <MessageExcerpt
        message={newestMessage}
        numberOfLines={isSelected ? undefined : UNSELECTED_LINE_COUNT}
      />
    </Touchable>
  );
}

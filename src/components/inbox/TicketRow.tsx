import { memo, type ReactElement, useState } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Passage, Ticket } from '@/api';
import { Card, Touchable } from '@/components/ui';
import { DURATIONS_MS } from '@/constants/theme';
import { useTicketRow } from '@/hooks/inbox/useTicketRow';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useStyles } from '@/hooks/useTheme';
import { getRowActions, type RowAction } from '@/services/inbox/rowActions';
import { describeTicketRow } from '@/services/inbox/rowText';

import { SwipeableRow } from './SwipeableRow';
import { ROW_ACTION_DISPLAY } from './SwipeActionBackground';
import { getStyles } from './TicketRow.styles';
import { TicketRowContent } from './TicketRowContent';

const INSERT_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 12 }] } },
  animationDuration: DURATIONS_MS.rowIn,
};

interface TicketRowProps {
  ticketId: string;
  passage: Passage | undefined;
  searchQuery: string | undefined;
  isInserted: boolean;
  onOpen: (ticketId: string) => void;
  onAction: (action: RowAction, ticket: Ticket) => void;
  onSwipingChange: (isSwiping: boolean) => void;
}

export const TicketRow = memo(function TicketRow({
  ticketId,
  passage,
  searchQuery,
  isInserted,
  onOpen,
  onAction,
  onSwipingChange,
}: TicketRowProps): ReactElement | null {
  const styles = useStyles(getStyles);
  const { ticket, isOnline, ...markers } = useTicketRow(ticketId);
  const now = useCurrentMinute();
  const isMotionReduced = useReducedMotion();
  const [isSwiping, setIsSwiping] = useState(false);

  if (!ticket) {
    return null;
  }
  const row = { ticket, passage, now, ...markers };
  const actions = isOnline ? getRowActions(ticket) : [];

  return (
    <Animated.View style={[styles.row, isInserted && !isMotionReduced && INSERT_ANIMATION]}>
      <SwipeableRow
        actions={actions}
        isSwiping={isSwiping}
        onAction={(action) => onAction(action, ticket)}
        onSwipingChange={(nextIsSwiping) => {
          setIsSwiping(nextIsSwiping);
          onSwipingChange(nextIsSwiping);
        }}
      >
        <Card>
          <Touchable
            aria-label={describeTicketRow(row)}
            accessibilityActions={actions.map((name) => ({
              name,
              label: ROW_ACTION_DISPLAY[name].label,
            }))}
            onAccessibilityAction={({ nativeEvent }) => {
              const action = actions.find((name) => name === nativeEvent.actionName);
              if (action) {
                onAction(action, ticket);
              }
            }}
            disabled={isSwiping}
            onPress={() => onOpen(ticketId)}
          >
            <TicketRowContent row={row} searchQuery={searchQuery} />
          </Touchable>
        </Card>
      </SwipeableRow>
    </Animated.View>
  );
});

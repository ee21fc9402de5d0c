import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import type { Ticket } from '@/api';
import { AppText, Icon, Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { isolateName } from '@/utils/text';

import { getStyles, MAX_HEADER_FONT_SCALE, STORE_LINE_HIT_SLOP } from './TicketHeader.styles';

const TEXT_PROPS = {
  variant: 'meta',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
} as const;

interface StoreLineProps {
  ticket: Ticket;
  onPress: () => void;
}

export function StoreLine({ ticket, onPress }: StoreLineProps): ReactElement {
  const styles = useStyles(getStyles);
  const requester = `${isolateName(ticket.requesterName)}, ${ticket.requesterKind}`;
  return (
    <Touchable
      aria-label={`Store details: ${ticket.storeName}, ${requester}`}
      hitSlop={STORE_LINE_HIT_SLOP}
      style={styles.storeLine}
      onPress={onPress}
    >
      <Icon icon={Store} size={14} />
      <AppText weight="600" style={styles.storeName} {...TEXT_PROPS}>
        {ticket.storeName}
      </AppText>
      <AppText color="textMuted" style={styles.shrinkable} {...TEXT_PROPS}>
        · {requester}
      </AppText>
      <Icon icon={ChevronRight} size={14} />
    </Touchable>
  );
}

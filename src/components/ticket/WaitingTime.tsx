import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { AppText, Icon } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useStyles } from '@/hooks/useTheme';
import { getWait } from '@/services/inbox/rowText';
import { describeElapsedTime, formatElapsedTime } from '@/utils/time';

import { getStyles, MAX_HEADER_FONT_SCALE } from './TicketHeader.styles';

export function WaitingTime({ ticket }: { ticket: Ticket }): ReactElement | null {
  const styles = useStyles(getStyles);
  const now = useCurrentMinute();
  const wait = getWait(ticket, now);
  if (!wait) return null;

  const color = wait.isOverdue ? 'danger' : 'textMuted';
  const suffix = wait.isOverdue ? ', overdue' : '';
  return (
    <View style={styles.waitingTime}>
      <Icon icon={wait.isOverdue ? AlarmClock : Hourglass} color={color} size={11} />
      <AppText
        role="timer"
        aria-label={`Waiting ${describeElapsedTime(wait.since, now)}${suffix}`}
        variant="tab"
        color={color}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        Waiting {formatElapsedTime(wait.since, now)}
      </AppText>
    </View>
  );
}

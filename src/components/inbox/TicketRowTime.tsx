import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Icon } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import type { Wait } from '@/services/inbox/rowText';
import { formatElapsedTime, formatRelativeTime } from '@/utils/time';

import { getStyles } from './TicketRowContent.styles';

interface TicketRowTimeProps {
  time: string;
  /** Set when the requester has been waiting since `time`. */
  wait: Wait | null;
  isUnread: boolean;
  now: number;
}

export function TicketRowTime({ time, wait, isUnread, now }: TicketRowTimeProps): ReactElement {
  const styles = useStyles(getStyles);
  const color = isUnread ? 'accentText' : 'textMuted';

  if (wait?.isOverdue) {
    return <Badge icon={AlarmClock} tone="danger" label={formatElapsedTime(time, now)} />;
  }
  return (
    <View style={styles.marker}>
      {wait && <Icon icon={Hourglass} color={color} size={11} strokeWidth={2.5} />}
      <AppText variant="caption" weight={isUnread ? '700' : '500'} color={color}>
        {formatRelativeTime(time, now)}
      </AppText>
    </View>
  );
}

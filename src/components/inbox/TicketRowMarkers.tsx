import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Icon } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { getWait, type TicketRowModel } from '@/services/inbox/rowText';
import { formatElapsedTime } from '@/utils/time';

import { getStyles } from './TicketRowContent.styles';

export function TicketRowMarkers({ row }: { row: TicketRowModel }): ReactElement {
  const styles = useStyles(getStyles);
  const { ticket, hasDraft, now } = row;
  const wait = getWait(ticket, now);

  return (
    <>
      {hasDraft && (
        <View style={styles.marker}>
          <Icon icon={Pencil} color="accentText" size={12} strokeWidth={2.5} />
          <AppText variant="chip" color="accentText">
            Draft
          </AppText>
        </View>
      )}
      {wait?.isOverdue && (
        <Badge icon={AlarmClock} tone="danger" label={formatElapsedTime(wait.since, now)} />
      )}
      {wait && !wait.isOverdue && (
        <View style={styles.marker}>
          <Icon icon={Hourglass} size={12} />
          <AppText variant="caption" weight="500" color="textMuted">
            {formatElapsedTime(wait.since, now)}
          </AppText>
        </View>
      )}
    </>
  );
}

import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles } from '@/hooks/useTheme';
import type { Viewer } from '@/store/slices/presenceSlice';

import { getStyles } from './PresenceBar.styles';

function describeViewers([first, second, ...others]: Viewer[]): string {
  if (!second) return `${first?.userName} is ${first?.activity}`;
  const secondName = others.length > 0 ? `${others.length + 1} others` : second.userName;
  return `${first?.userName} and ${secondName} are ${second.activity}`;
}

/** Names the colleagues on the ticket. Those who are replying take precedence. */
export function PresenceBar({ viewers }: { viewers: Viewer[] }): ReactElement | null {
  const styles = useStyles(getStyles);

  const replyingViewers = viewers.filter(({ activity }) => activity === 'replying');
  const isReplying = replyingViewers.length > 0;
  useAnnouncement(isReplying ? describeViewers(replyingViewers) : null);
  if (viewers.length === 0) return null;

  const color = isReplying ? 'warning' : 'textMuted';
  return (
    <View style={[styles.bar, isReplying && styles.replying]}>
      <Icon icon={isReplying ? PenLine : Eye} color={color} size={14} />
      <AppText variant="meta" weight="600" color={color} numberOfLines={2} style={styles.text}>
        {describeViewers(isReplying ? replyingViewers : viewers)}
      </AppText>
    </View>
  );
}

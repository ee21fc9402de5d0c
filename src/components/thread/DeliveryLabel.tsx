import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, IconLabel, Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { getStyles, LABEL_HIT_SLOP } from './DeliveryLabel.styles';

const PROGRESS_LABELS = {
  sending: { icon: Clock, label: 'Sending…' },
  queued: { icon: Clock, label: 'Queued' },
  sent: { icon: Check, label: 'Sent' },
};

interface DeliveryLabelProps {
  state: keyof typeof PROGRESS_LABELS | 'failed';
  reason?: string | null;
  onRetry?: () => void;
}

export function DeliveryLabel({ state, reason, onRetry }: DeliveryLabelProps): ReactElement {
  const styles = useStyles(getStyles);
  if (state !== 'failed') {
    return (
      <View style={styles.container}>
        <IconLabel {...PROGRESS_LABELS[state]} />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <Touchable hitSlop={LABEL_HIT_SLOP} onPress={onRetry}>
        <IconLabel
          icon={CircleAlert}
          label="Failed — tap to retry"
          variant="meta"
          color="danger"
          weight="600"
        />
      </Touchable>
      {reason ? (
        <AppText variant="caption" color="textMuted" style={styles.reason}>
          {reason}
        </AppText>
      ) : null}
    </View>
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Icon } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import type { RowAction } from '@/services/inbox/rowActions';

import { getStyles } from './SwipeActionBackground.styles';

export const SWIPE_THRESHOLD = 96;
const UNARMED_OPACITY = 0.55;

export const ROW_ACTION_DISPLAY = {
  take: { label: 'Take', icon: UserCheck, direction: 1 },
  resolve: { label: 'Resolve', icon: CircleCheck, direction: -1 },
};

interface SwipeActionBackgroundProps {
  action: RowAction;
  offset: SharedValue<number>;
}

export function SwipeActionBackground({
  action,
  offset,
}: SwipeActionBackgroundProps): ReactElement {
  const styles = useStyles(getStyles);
  const { label, icon, direction } = ROW_ACTION_DISPLAY[action];

  const opacityStyle = useAnimatedStyle(() => {
    const distance = offset.get() * direction;
    if (distance <= 0) {
      return { opacity: 0 };
    }
    return { opacity: distance >= SWIPE_THRESHOLD ? 1 : UNARMED_OPACITY };
  });

  return (
    <Animated.View aria-hidden style={[styles.background, styles[action], opacityStyle]}>
      <Animated.View style={[styles.label, { width: SWIPE_THRESHOLD }]}>
        <Icon icon={icon} color="onAccent" size={22} />
        <AppText variant="meta" weight="600" color="onAccent" maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './SwitchIndicator.styles';

const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 } as const;

interface SwitchIndicatorProps {
  isOn: boolean;
  isDisabled: boolean;
}

/** Draws the state of a row that is itself the switch. A Switch would be a second, nested control. */
export function SwitchIndicator({ isOn, isDisabled }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles(getStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn ? styles.thumbOn : styles.thumbOff,
          !isMotionReduced && THUMB_TRANSITION,
        ]}
      />
    </View>
  );
}

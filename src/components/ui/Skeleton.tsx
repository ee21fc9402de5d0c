import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: DURATIONS_MS.pulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonGroupProps {
  /** The accessible name, such as "Loading tickets". */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the Skeleton blocks inside it, and is one element to a screen reader. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 12,
  radius = RADIUS.chip,
  style,
}: SkeletonProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: palette.border }, style]}
    />
  );
}

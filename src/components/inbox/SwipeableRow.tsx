import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RowAction } from '@/services/inbox/rowActions';
import { playLightHaptic } from '@/utils/haptics';

import { SWIPE_THRESHOLD, SwipeActionBackground } from './SwipeActionBackground';

const ACTIVATION_OFFSET = 16;
const VERTICAL_TOLERANCE = 12;
const RETURN_DURATION_MS = 180;
// A row gives a little in a direction that has no action.
const RESISTANCE = 0.1;

interface SwipeableRowProps {
  /** A swipe to the right takes the ticket, and a swipe to the left resolves it. */
  actions: RowAction[];
  isSwiping: boolean;
  onAction: (action: RowAction) => void;
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

function getArmedAction(offset: number, actions: RowAction[]): RowAction | null {
  'worklet';
  const action = offset > 0 ? 'take' : 'resolve';
  return Math.abs(offset) >= SWIPE_THRESHOLD && actions.includes(action) ? action : null;
}

export function SwipeableRow({
  actions,
  isSwiping,
  onAction,
  onSwipingChange,
  children,
}: SwipeableRowProps): ReactElement {
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .enabled(actions.length > 0 || isSwiping)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate(({ translationX }) => {
      const hasAction = actions.includes(translationX > 0 ? 'take' : 'resolve');
      const nextOffset = hasAction ? translationX : translationX * RESISTANCE;
      if (getArmedAction(nextOffset, actions) !== getArmedAction(offset.get(), actions)) {
        scheduleOnRN(playLightHaptic);
      }
      offset.set(nextOffset);
    })
    .onEnd((_event, isReleased) => {
      const action = getArmedAction(offset.get(), actions);
      if (action && isReleased) {
        scheduleOnRN(onAction, action);
      }
      offset.set(
        withTiming(0, { duration: RETURN_DURATION_MS }, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(onSwipingChange, false);
          }
        }),
      );
    });

  return (
    <View>
      {isSwiping && <SwipeActionBackground action="take" offset={offset} />}
      {isSwiping && <SwipeActionBackground action="resolve" offset={offset} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

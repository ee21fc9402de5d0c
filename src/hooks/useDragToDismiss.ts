import { useMemo, useState } from 'react';
import { Animated, type GestureResponderHandlers, PanResponder } from 'react-native';

import { DURATIONS_MS } from '@/constants/theme';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 0.8;

export function useDragToDismiss(onDismiss: () => void): {
  translateY: Animated.Value;
  panHandlers: GestureResponderHandlers;
} {
  const [translateY] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(() => {
    function resetPosition(): void {
      Animated.timing(translateY, {
        toValue: 0,
        duration: DURATIONS_MS.sheetOut,
        useNativeDriver: true,
      }).start();
    }

    return PanResponder.create({
      // A Modal claims each unclaimed touch at its start, and its children are then not asked on move.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy, vy }) => {
        if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
          onDismiss();
        }
        resetPosition();
      },
      onPanResponderTerminate: resetPosition,
    });
  }, [onDismiss, translateY]);

  return { translateY, panHandlers };
}

import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ThreadRow } from '@/services/thread/threadRows';

/** Within this distance of the end, the newest message is in view. */
export const END_THRESHOLD = 32;

/** Drives an inverted list of `rows`, whose offset 0 is the end of the thread. */
export function useThreadScroll(rows: ThreadRow[], onAtEndChange: (isAtEnd: boolean) => void) {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToEnd = useCallback(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced }),
    [isMotionReduced],
  );

  // A send, its failure and a hold each need the user's attention at the end of the thread.
  const [newestRow] = rows;
  const sendStateKey =
    newestRow?.type === 'unsentMessage' && `${newestRow.key}:${newestRow.message.state}`;
  useEffect(() => {
    if (sendStateKey) scrollToEnd();
  }, [scrollToEnd, sendStateKey]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    onAtEndChange(nativeEvent.contentOffset.y <= END_THRESHOLD);
  }

  return { listRef, scrollToEnd, handleScroll };
}

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui';
import { SIZES } from '@/constants/theme';
import type { useThread } from '@/hooks/thread/useThread';
import { useTheme } from '@/hooks/useTheme';

type Thread = ReturnType<typeof useThread>;

/** Sits above the oldest loaded row while earlier messages are missing. */
export function ThreadStart({ thread }: { thread: Thread }): ReactElement | null {
  const { palette } = useTheme();
  const { isLoaded, isLoading, isLoadingOlder, hasOlderMessages, olderError } = thread;

  if (isLoading || isLoadingOlder) {
    return (
      <ActivityIndicator
        aria-label="Loading earlier messages"
        color={palette.accent}
        style={{ height: SIZES.touchTarget }}
      />
    );
  }
  if (isLoaded && !hasOlderMessages) return null;
  return (
    <Button
      label={
        olderError || !isLoaded ? "Couldn't load earlier messages. Retry" : 'Show earlier messages'
      }
      variant="text"
      size="compact"
      onPress={isLoaded ? thread.loadOlderMessages : thread.refetch}
    />
  );
}

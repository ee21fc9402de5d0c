import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Skeleton, SkeletonGroup, StateScrollView } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { getStyles } from './ThreadPlaceholder.styles';

interface ThreadPlaceholderProps {
  /** Completes "Couldn't load …". */
  contentName: string;
  error: unknown;
  onRetry: () => void;
}

/** Fills the thread's space while it has nothing to show. */
export function ThreadPlaceholder({
  contentName,
  error,
  onRetry,
}: ThreadPlaceholderProps): ReactElement {
  const styles = useStyles(getStyles);
  const isOnline = useAppSelector(selectIsOnline);

  if (isOnline && !error) {
    return (
      <SkeletonGroup label={`Loading ${contentName}`} style={styles.skeleton}>
        <Skeleton width={110} />
        <Skeleton width="78%" height={62} radius={RADIUS.group} />
        <Skeleton width="66%" height={62} radius={RADIUS.group} style={styles.reply} />
        <Skeleton width={110} />
        <Skeleton width="58%" height={41} radius={RADIUS.group} />
      </SkeletonGroup>
    );
  }
  return (
    <StateScrollView>
      {isOnline ? (
        <ErrorState title={`Couldn't load ${contentName}`} onRetry={onRetry} />
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title="Not loaded yet"
          description="This ticket's messages will appear when you're back online."
        />
      )}
    </StateScrollView>
  );
}

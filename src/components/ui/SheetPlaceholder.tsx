import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';
import { Skeleton, SkeletonGroup } from './Skeleton';

interface SheetPlaceholderProps {
  /** Completes "Couldn't load …". */
  contentName: string;
  query: { isError: boolean; refetch: () => unknown };
  rowCount?: number;
}

/** The loading, offline or error state of a sheet's query that has no data yet. */
export function SheetPlaceholder({
  contentName,
  query,
  rowCount = 3,
}: SheetPlaceholderProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline) {
    return <OfflineBanner title={`Reconnect to see ${contentName}`} />;
  }
  if (query.isError) {
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title={`Couldn't load ${contentName}`}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup label={`Loading ${contentName}`} style={{ gap: SPACING.sm }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={SIZES.settingsRow} radius={RADIUS.card} />
      ))}
    </SkeletonGroup>
  );
}

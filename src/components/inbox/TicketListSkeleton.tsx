import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './TicketListSkeleton.styles';

const SUBJECT_WIDTHS = ['72%', '58%', '66%', '50%', '70%', '62%', '54%'] as const;

export function TicketListSkeleton(): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <SkeletonGroup label="Loading tickets" style={styles.list}>
      {SUBJECT_WIDTHS.map((subjectWidth) => (
        <Card key={subjectWidth} style={styles.card}>
          <View style={styles.line}>
            <Skeleton width={subjectWidth} height={14} />
            <Skeleton width={24} height={10} />
          </View>
          <Skeleton width="86%" height={10} />
          <View style={styles.line}>
            <Skeleton width="42%" height={10} style={styles.source} />
            <Skeleton width={48} height={22} />
            <Skeleton width={26} height={26} radius={RADIUS.pill} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

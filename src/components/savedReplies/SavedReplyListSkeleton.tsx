import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SettingsGroup, Skeleton, SkeletonGroup } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { getStyles, ICON_TILE_SIZE } from './SavedReplyRow.styles';

const TITLE_WIDTHS = ['48%', '62%', '38%'] as const;

export function SavedReplyListSkeleton(): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <SkeletonGroup label="Loading saved replies">
      <SettingsGroup>
        {TITLE_WIDTHS.map((titleWidth) => (
          <View key={titleWidth} style={styles.row}>
            <Skeleton width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} radius={RADIUS.tile} />
            <View style={[styles.texts, { gap: SPACING.sm }]}>
              <Skeleton width={titleWidth} height={14} />
              <Skeleton height={10} />
              <Skeleton width="70%" height={10} />
            </View>
          </View>
        ))}
      </SettingsGroup>
    </SkeletonGroup>
  );
}

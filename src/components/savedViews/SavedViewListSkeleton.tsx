import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { getStyles as getListStyles } from './SavedViewList.styles';
import { getStyles as getRowStyles, ICON_TILE_SIZE } from './SavedViewRow.styles';

const NAME_WIDTHS = ['55%', '42%', '64%'] as const;

export function SavedViewListSkeleton(): ReactElement {
  const listStyles = useStyles(getListStyles);
  const rowStyles = useStyles(getRowStyles);
  return (
    <SkeletonGroup label="Loading saved views" style={listStyles.content}>
      {NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth} style={[rowStyles.card, rowStyles.row]}>
          <Skeleton width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} radius={RADIUS.pill} />
          <View style={[rowStyles.texts, { gap: 10 }]}>
            <Skeleton width={nameWidth} height={14} />
            <Skeleton width="76%" height={10} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

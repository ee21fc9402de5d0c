import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SettingsGroup, Skeleton, SkeletonGroup } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './SettingsSkeleton.styles';

export function SettingsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <SkeletonGroup label="Loading notification settings">
      <SettingsGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={34} height={34} radius={RADIUS.tile} />
            <Skeleton width="45%" height={14} />
            <Skeleton width={51} height={31} radius={RADIUS.pill} style={styles.toggle} />
          </View>
        ))}
      </SettingsGroup>
    </SkeletonGroup>
  );
}

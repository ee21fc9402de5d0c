import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useStyles, useTheme } from '@/hooks/useTheme';

import { getStyles } from './BrandMark.styles';

const MAX_DIAMETER = 228;
const WINDOW_HEIGHT_RATIO = 0.27;
const ICON_RATIO = 0.24;

export function BrandMark(): ReactElement {
  const styles = useStyles(getStyles);
  const { palette } = useTheme();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);

  return (
    <View aria-hidden style={[styles.mark, { width: diameter, height: diameter }]}>
      <View style={[styles.halo, styles.outerHalo]} />
      <View style={[styles.halo, styles.innerHalo]} />
      <View style={styles.disc}>
        <ConciergeBell color={palette.onBrand} size={diameter * ICON_RATIO} strokeWidth={1.8} />
      </View>
    </View>
  );
}

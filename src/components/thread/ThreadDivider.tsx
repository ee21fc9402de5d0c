import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/useTheme';

import { getStyles } from './ThreadDivider.styles';

interface ThreadDividerProps {
  lineColor?: ColorName;
  children: ReactNode;
}

/** Centers `children` between two lines. */
export function ThreadDivider({
  lineColor = 'border',
  children,
}: ThreadDividerProps): ReactElement {
  const styles = useStyles(getStyles);
  const { palette } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: palette[lineColor] }];
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <View style={styles.content}>{children}</View>
      <View style={lineStyle} />
    </View>
  );
}

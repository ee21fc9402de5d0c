import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './ChipRow.styles';

/** One line of chips, which scrolls sideways when it overflows. */
export function ChipRow(scrollViewProps: ScrollViewProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

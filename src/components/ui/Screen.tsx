import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

/** Fills the window below the status bar. The bottom inset is left to the tab bar or the content. */
export function Screen({ style, ...viewProps }: ViewProps): ReactElement {
  const { palette } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[{ flex: 1, paddingTop: top, backgroundColor: palette.background }, style]}
      {...viewProps}
    />
  );
}

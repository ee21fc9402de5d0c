import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export function PullToRefresh(refreshControlProps: RefreshControlProps): ReactElement {
  const { palette } = useTheme();
  return (
    <RefreshControl
      tintColor={palette.textMuted}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
      {...refreshControlProps}
    />
  );
}

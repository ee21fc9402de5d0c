import { StyleSheet } from 'react-native';

import { type Palette, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    viewer: { flex: 1, overflow: 'hidden', backgroundColor: palette.background },
    toolbar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xs,
      backgroundColor: palette.backdrop,
    },
    titles: { flex: 1, paddingVertical: SPACING.sm },
  });

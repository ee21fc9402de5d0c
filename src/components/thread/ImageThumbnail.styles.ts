import { StyleSheet } from 'react-native';

import { type Palette, RADIUS } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surfaceMuted,
    },
  });

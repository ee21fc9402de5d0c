import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
    pill: {
      paddingHorizontal: 7,
      paddingVertical: 7,
      borderRadius: RADIUS.tile,
      backgroundColor: palette.surfaceMuted,
    },
  });

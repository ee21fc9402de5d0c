import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    background: {
      position: 'absolute',
      inset: 0,
      justifyContent: 'center',
      borderRadius: RADIUS.card,
    },
    take: { alignItems: 'flex-start', backgroundColor: palette.accent },
    resolve: { alignItems: 'flex-end', backgroundColor: palette.success },
    label: { alignItems: 'center', gap: SPACING.xs },
  });

import { StyleSheet } from 'react-native';

import { type Palette, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      paddingVertical: 6,
      backgroundColor: palette.surfaceMuted,
    },
    replying: { backgroundColor: palette.warningTint },
    text: { flex: 1 },
  });

import { StyleSheet } from 'react-native';

import { type Palette, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: palette.surface },
    body: {
      flex: 1,
      // A long draft scrolls in its input instead of hiding the whole thread.
      minHeight: 56,
      overflow: 'hidden',
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.background,
    },
    offlineBanner: { paddingHorizontal: SPACING.md, borderRadius: 0 },
  });

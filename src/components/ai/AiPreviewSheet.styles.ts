import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    section: { gap: SPACING.sm },
    quote: { paddingLeft: SPACING.ms, borderLeftWidth: 2, borderLeftColor: palette.borderStrong },
    draft: {
      marginBottom: SPACING.xs,
      paddingHorizontal: SPACING.md,
      paddingVertical: 14,
      borderRadius: RADIUS.group,
      backgroundColor: palette.accentTint,
    },
    skeletonLine: { marginVertical: 6, backgroundColor: palette.accent, opacity: 0.25 },
    button: { flexGrow: 1, flexShrink: 1 },
    useButton: { flexGrow: 6, flexShrink: 1 },
  });

import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.touchTarget,
      paddingHorizontal: SPACING.md,
      backgroundColor: palette.accentTint,
    },
    section: { gap: SPACING.sm },
    card: {
      gap: SPACING.sm,
      padding: SPACING.ms,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
    },
    selectedCard: { borderColor: palette.accent, backgroundColor: palette.accentTint },
    listItem: { gap: SPACING.sm, paddingHorizontal: SPACING.ms, paddingVertical: 10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.ms },
    texts: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, rowGap: 10 },
    excerpt: { paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: palette.borderStrong },
    preview: {
      padding: SPACING.ms,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surfaceMuted,
    },
    secondaryButton: { flex: 1 },
    primaryButton: { flex: 2 },
  });

import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.xs,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    regular: { minHeight: SIZES.button, paddingHorizontal: SPACING.ms, borderRadius: RADIUS.card },
    compact: {
      minHeight: SIZES.touchTarget,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.pill,
    },
    primary: { backgroundColor: palette.accent },
    secondary: { backgroundColor: palette.surfaceMuted },
    outline: { borderColor: palette.accent },
    tinted: { backgroundColor: palette.accentTint },
    text: { paddingHorizontal: SPACING.sm },
    danger: { backgroundColor: palette.danger },
    dangerOutline: { backgroundColor: palette.surface, borderColor: palette.border },
    warning: { backgroundColor: palette.warning },
    disabled: { backgroundColor: palette.surfaceMuted, borderColor: 'transparent' },
    label: { flexShrink: 1, textAlign: 'center' },
  });

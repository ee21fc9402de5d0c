import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginHorizontal: SPACING.md,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.toastBackground,
      boxShadow: `0 6px 16px ${palette.shadow}`,
    },
    undoPill: {
      alignSelf: 'stretch',
      justifyContent: 'space-between',
      paddingRight: 0,
      borderRadius: RADIUS.card,
    },
    message: { flexShrink: 1, paddingVertical: SPACING.ms },
    undoButton: {
      justifyContent: 'center',
      minHeight: SIZES.button,
      paddingHorizontal: SPACING.md,
    },
  });

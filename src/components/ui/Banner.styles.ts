import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: SPACING.ms,
      borderRadius: RADIUS.card,
    },
    texts: { flex: 1, paddingVertical: 11 },
    action: {
      justifyContent: 'center',
      minHeight: SIZES.touchTarget,
      maxWidth: '50%',
      marginRight: -SPACING.xs,
    },
    actionPill: {
      paddingHorizontal: SPACING.ms,
      paddingVertical: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.surface,
    },
  });

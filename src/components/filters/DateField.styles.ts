import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
    },
    filledField: { borderColor: palette.accent },
    button: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: SIZES.button,
      paddingLeft: SPACING.ms,
      paddingVertical: SPACING.xs,
    },
    texts: { flex: 1 },
  });

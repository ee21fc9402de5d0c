import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.ms,
      minHeight: SIZES.settingsRow,
      marginHorizontal: -SPACING.sm,
      paddingHorizontal: SPACING.ms,
      paddingVertical: 10,
      borderRadius: RADIUS.card,
    },
    selectedRow: { backgroundColor: palette.accentTint },
    disabled: { opacity: 0.5 },
    texts: { flex: 1 },
  });

import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      minHeight: SIZES.button,
      padding: SPACING.ms,
      borderWidth: 1,
      borderColor: palette.borderStrong,
      borderRadius: RADIUS.card,
      backgroundColor: palette.inputBackground,
    },
    multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
    focused: { borderColor: palette.accent },
    invalid: { borderColor: palette.danger },
  });

import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

const BORDER_WIDTH = 1;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: SIZES.touchTarget,
      paddingLeft: SPACING.ms,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
      backgroundColor: palette.inputBackground,
    },
    focused: { borderColor: palette.accent },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      padding: SPACING.sm,
      fontSize: TYPOGRAPHY.body.fontSize,
    },
    clearButton: { marginVertical: -BORDER_WIDTH },
  });

import { StyleSheet } from 'react-native';

import { type Palette, SIZES, SPACING } from '@/constants/theme';

const TRIGGER_HEIGHT = 34;
export const TRIGGER_HIT_SLOP = (SIZES.touchTarget - TRIGGER_HEIGHT) / 2;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    trigger: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: TRIGGER_HEIGHT },
    assignment: {
      marginTop: SPACING.sm,
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });

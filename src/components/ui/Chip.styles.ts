import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

const CHIP_HEIGHT = 34;
const VERTICAL_HIT_SLOP = (SIZES.touchTarget - CHIP_HEIGHT) / 2;

export const CHIP_HIT_SLOP = { top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP };

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      minHeight: CHIP_HEIGHT,
      minWidth: SIZES.touchTarget,
      maxWidth: '100%',
      paddingHorizontal: SPACING.ms,
      paddingVertical: SPACING.xs,
      borderWidth: 1,
      borderRadius: RADIUS.pill,
    },
    outline: { backgroundColor: palette.surface, borderColor: palette.border },
    tinted: { backgroundColor: palette.accentTint, borderColor: palette.accentTint },
    solid: { backgroundColor: palette.accent, borderColor: palette.accent },
    checkable: { gap: SPACING.xs, paddingHorizontal: 10 },
    checked: { borderColor: palette.accent },
    label: { flexShrink: 1 },
  });

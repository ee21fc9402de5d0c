import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

const BUTTON_HEIGHT = 36;
export const BUTTON_HIT_SLOP = (SIZES.touchTarget - BUTTON_HEIGHT) / 2;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    unavailable: { flex: 1 },
    buttons: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: BUTTON_HIT_SLOP },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: SPACING.ms,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.pill,
    },
    enabledButton: { borderColor: palette.accentTint, backgroundColor: palette.accentTint },
  });

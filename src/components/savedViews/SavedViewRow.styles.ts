import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

export const ICON_TILE_SIZE = 44;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { borderRadius: RADIUS.group },
    appliedCard: { borderColor: palette.accent },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.ms,
      paddingHorizontal: 14,
      paddingVertical: 17,
    },
    texts: { flex: 1, gap: 2 },
  });

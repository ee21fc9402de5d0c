import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

export const PREVIEW_SIZE = 40;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
    },
    failedItem: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: 5,
      paddingVertical: 5,
    },
    thumbnail: {
      width: PREVIEW_SIZE,
      height: PREVIEW_SIZE,
      borderRadius: RADIUS.tile,
      backgroundColor: palette.surfaceMuted,
    },
    texts: { minWidth: 92, maxWidth: 140 },
    progressBar: {
      position: 'absolute',
      bottom: 0,
      left: 0,
      height: 3,
      backgroundColor: palette.accent,
    },
  });

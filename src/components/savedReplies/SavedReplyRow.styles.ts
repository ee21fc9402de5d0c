import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const ICON_TILE_SIZE = 34;

export const getStyles = () =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.ms,
      paddingHorizontal: 14,
      paddingVertical: SPACING.ms,
    },
    texts: { flex: 1, gap: 2 },
  });

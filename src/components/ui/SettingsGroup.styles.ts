import { StyleSheet } from 'react-native';

import { type Palette, RADIUS } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { borderRadius: RADIUS.group },
    separator: { borderTopWidth: 1, borderTopColor: palette.border },
  });

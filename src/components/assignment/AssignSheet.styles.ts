import { StyleSheet } from 'react-native';

import { type Palette, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    separator: { height: 1, marginVertical: SPACING.xs, backgroundColor: palette.border },
  });

import { StyleSheet } from 'react-native';

import { type Palette, RADIUS } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
    unassigned: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.borderStrong },
  });

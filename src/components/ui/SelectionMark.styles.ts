import { StyleSheet } from 'react-native';

import { type Palette, RADIUS } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: palette.borderStrong,
    },
    radio: { borderRadius: RADIUS.pill },
    checkbox: { borderRadius: RADIUS.chip },
    selectedMark: { borderColor: palette.accent, backgroundColor: palette.accent },
  });

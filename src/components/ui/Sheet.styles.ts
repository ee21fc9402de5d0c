import { StyleSheet } from 'react-native';

import type { Palette } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    modal: { margin: 0 },
    backdrop: { flex: 1, backgroundColor: palette.backdrop },
  });

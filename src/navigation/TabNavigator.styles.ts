import { StyleSheet } from 'react-native';

import { type Palette, TYPOGRAPHY } from '@/constants/theme';

export const TAB_BAR_HEIGHT = 58;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    tabBar: { paddingTop: 2, elevation: 0 },
    badge: {
      top: -3,
      end: -12,
      fontSize: TYPOGRAPHY.tab.fontSize,
      fontWeight: '700',
      color: palette.onDanger,
      backgroundColor: palette.danger,
    },
  });

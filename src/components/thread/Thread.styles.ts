import { StyleSheet } from 'react-native';

import { type Palette, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flex: 1 },
    content: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
    newMessagePill: {
      position: 'absolute',
      bottom: SPACING.ms,
      alignSelf: 'center',
      boxShadow: `0 2px 8px ${palette.shadow}`,
    },
  });

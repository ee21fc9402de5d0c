import { StyleSheet } from 'react-native';

import { type Palette, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flex: 1, marginTop: 2 },
    content: { paddingBottom: SPACING.sm },
    newTicketsButton: {
      position: 'absolute',
      top: SPACING.sm,
      alignSelf: 'center',
      boxShadow: `0 4px 12px ${palette.shadow}`,
    },
  });

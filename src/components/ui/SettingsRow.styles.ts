import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.ms,
      minHeight: SIZES.settingsRow,
      paddingHorizontal: 14,
      paddingVertical: SPACING.sm,
    },
    texts: { flex: 1 },
  });

import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACING.lg,
      rowGap: SPACING.sm,
      padding: SPACING.xs,
    },
  });

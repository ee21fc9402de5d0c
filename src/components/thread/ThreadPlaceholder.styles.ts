import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    skeleton: {
      flex: 1,
      justifyContent: 'flex-end',
      gap: SPACING.sm,
      overflow: 'hidden',
      padding: SPACING.md,
    },
    reply: { alignSelf: 'flex-end', marginVertical: SPACING.ms },
  });

import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      maxWidth: '100%',
      paddingHorizontal: SPACING.sm,
      paddingVertical: 3,
      borderRadius: RADIUS.chip,
    },
    label: { flexShrink: 1 },
  });

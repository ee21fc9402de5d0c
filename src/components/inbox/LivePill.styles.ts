import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderRadius: RADIUS.pill,
    },
    dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
  });

import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    list: {
      flex: 1,
      gap: SPACING.sm,
      overflow: 'hidden',
      paddingHorizontal: SPACING.md,
      paddingTop: 6,
    },
    card: { gap: 10, paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: 11 },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
    source: { marginRight: 'auto' },
  });

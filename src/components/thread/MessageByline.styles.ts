import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    byline: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      maxWidth: '100%',
      paddingHorizontal: SPACING.xs,
    },
    author: { flexShrink: 1 },
    time: { flexShrink: 0 },
    noteByline: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
    noteAuthor: { flexDirection: 'row', flexShrink: 1, gap: SPACING.sm },
  });

import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    field: { gap: SPACING.sm },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  });

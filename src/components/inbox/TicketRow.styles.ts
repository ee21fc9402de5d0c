import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    row: { overflow: 'hidden', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  });

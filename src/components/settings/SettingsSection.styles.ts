import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    section: { gap: SPACING.sm },
    insetText: { marginHorizontal: SPACING.xs },
  });

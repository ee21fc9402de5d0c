import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  });

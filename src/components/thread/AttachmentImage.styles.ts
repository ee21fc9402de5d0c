import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
    notice: { paddingHorizontal: SPACING.sm, textAlign: 'center' },
  });

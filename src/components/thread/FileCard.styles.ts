import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.sm },
    texts: { flex: 1 },
  });

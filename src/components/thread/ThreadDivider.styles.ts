import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    divider: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACING.sm },
    line: { flex: 1, height: 1 },
    content: { maxWidth: '92%' },
  });

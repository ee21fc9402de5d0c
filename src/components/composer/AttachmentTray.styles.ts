import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    tray: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  });

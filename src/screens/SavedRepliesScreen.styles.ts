import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    pinned: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
    content: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  });

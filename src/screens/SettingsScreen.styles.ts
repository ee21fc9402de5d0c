import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
  });

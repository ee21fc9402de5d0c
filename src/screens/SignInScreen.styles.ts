import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
    brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    title: { marginTop: SPACING.md, marginBottom: SPACING.sm },
    centeredText: { textAlign: 'center' },
    actions: { gap: SPACING.ms },
  });

import { StyleSheet } from 'react-native';

import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

export const LABEL_HIT_SLOP = (SIZES.touchTarget - TYPOGRAPHY.meta.lineHeight) / 2;

export const getStyles = () =>
  StyleSheet.create({
    container: { flexShrink: 1, alignItems: 'flex-end', gap: 2, paddingHorizontal: SPACING.xs },
    reason: { textAlign: 'right' },
  });

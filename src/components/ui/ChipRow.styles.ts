import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { CHIP_HIT_SLOP } from './Chip.styles';

export const getStyles = () =>
  StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0 },
    // A touch outside the scroll view's bounds would not reach a chip's hit slop.
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: CHIP_HIT_SLOP.top },
  });

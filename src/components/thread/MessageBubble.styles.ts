import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

const MAX_BUBBLE_WIDTH = '86%';
const TAIL_RADIUS = 4;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { alignItems: 'flex-start', gap: SPACING.xs, paddingVertical: 7 },
    staffContainer: { alignItems: 'flex-end' },
    bubble: {
      maxWidth: MAX_BUBBLE_WIDTH,
      paddingHorizontal: 14,
      paddingVertical: 9,
      borderWidth: 1,
      borderRadius: RADIUS.group,
    },
    requester: {
      borderBottomLeftRadius: TAIL_RADIUS,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    autoReply: {
      borderBottomLeftRadius: TAIL_RADIUS,
      borderColor: palette.surfaceMuted,
      backgroundColor: palette.surfaceMuted,
    },
    staff: {
      borderBottomRightRadius: TAIL_RADIUS,
      borderColor: palette.accent,
      backgroundColor: palette.accent,
    },
    note: {
      alignSelf: 'stretch',
      gap: 2,
      maxWidth: '100%',
      borderRadius: RADIUS.card,
      borderColor: palette.noteBorder,
      backgroundColor: palette.noteBackground,
    },
    failed: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
  });

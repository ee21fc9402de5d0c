import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

const GUTTER = 20;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
      boxShadow: `0 -1px 0 ${palette.border}`,
    },
    fullHeight: { flexGrow: 1 },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginTop: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.borderStrong,
      opacity: 0.45,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: GUTTER,
      paddingRight: 14,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.ms,
    },
    titles: { flex: 1 },
    toolbar: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
    content: {
      flexGrow: 1,
      gap: SPACING.md,
      paddingHorizontal: GUTTER,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.md,
    },
    footer: {
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingHorizontal: GUTTER,
      paddingVertical: 14,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });

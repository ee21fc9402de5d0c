import { StyleSheet } from 'react-native';

import { type Palette, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    composer: {
      // Above the keyboard of a small phone, the input gives up height so that Send stays in view.
      flexShrink: 1,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.surface,
    },
    noteComposer: { borderTopColor: palette.noteBorder },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
    },
    sendButton: { marginLeft: 'auto' },
  });

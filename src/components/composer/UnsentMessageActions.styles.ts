import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    // The gap keeps the touch targets of Edit and the retry label apart.
    failure: { flexShrink: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
    heldCard: {
      width: '100%',
      gap: SPACING.ms,
      marginTop: SPACING.xs,
      padding: SPACING.ms,
      borderRadius: RADIUS.group,
      backgroundColor: palette.warningTint,
    },
    heldSummary: { flexDirection: 'row', gap: 10 },
    heldTexts: { flex: 1 },
    heldButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    editButton: { flexGrow: 1, backgroundColor: palette.surface },
    sendButton: { flexGrow: 1 },
  });

import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    failure: { flexShrink: 1, alignItems: 'flex-end', gap: 2 },
    // The gap keeps the touch targets of Edit and the retry label apart.
    failureActions: { flexDirection: 'row', gap: SPACING.lg },
    failureReason: { paddingHorizontal: SPACING.xs, textAlign: 'right' },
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

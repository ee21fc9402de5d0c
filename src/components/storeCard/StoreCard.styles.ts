import { StyleSheet } from 'react-native';

import { type Palette, SIZES, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: SPACING.ms, padding: SPACING.ms },
    noteCard: { borderColor: palette.noteBorder, backgroundColor: palette.noteBackground },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.ms },
    texts: { flex: 1 },
    buttons: { flexDirection: 'row', gap: SPACING.sm },
    button: { flex: 1 },
    section: { gap: SPACING.sm },
    sectionHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: SIZES.touchTarget,
      marginVertical: -SPACING.ms,
      marginRight: -SPACING.sm,
    },
    ticketRow: { paddingHorizontal: SPACING.ms, paddingVertical: 10 },
  });

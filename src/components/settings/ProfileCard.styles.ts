import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: SPACING.ms, padding: 14, borderRadius: RADIUS.group },
    identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.ms },
    texts: { flex: 1 },
    stores: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
    store: {
      flexDirection: 'row',
      flexGrow: 1,
      alignItems: 'center',
      gap: 6,
      minWidth: '49%',
      maxWidth: '100%',
      paddingHorizontal: SPACING.sm,
      paddingVertical: 5,
      borderRadius: RADIUS.chip,
      backgroundColor: palette.surfaceMuted,
    },
    storeName: { flexShrink: 1 },
    expandButton: { marginVertical: -SPACING.sm },
  });

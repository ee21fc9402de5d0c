import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { gap: 2, paddingLeft: SPACING.md, paddingRight: SPACING.ms, paddingVertical: 11 },
    priorityBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
    footer: { marginTop: 1 },
    flexibleText: { flex: 1, textAlign: 'left' },
    unreadDot: { width: 9, height: 9, borderRadius: RADIUS.pill, backgroundColor: palette.accent },
    match: { fontWeight: '700', color: palette.warning, backgroundColor: palette.warningTint },
    marker: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  });

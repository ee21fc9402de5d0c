import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';

/** The header does not scroll, so larger text would leave no room for the thread. */
export const MAX_HEADER_FONT_SCALE = 1.3;

const PICKER_HEIGHT = 34;
const PICKER_SLOP = (SIZES.touchTarget - PICKER_HEIGHT) / 2;

export const PICKER_HIT_SLOP = { top: PICKER_SLOP, bottom: PICKER_SLOP };
export const STORE_LINE_HIT_SLOP = { top: 14 };

export const getStyles = () =>
  StyleSheet.create({
    topBar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
    titles: { flex: 1, alignItems: 'center' },
    trailing: { width: SIZES.touchTarget },
    waitingTime: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    details: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.ms },
    skeleton: { gap: 9 },
    storeLine: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingTop: 2,
      paddingBottom: 10,
    },
    storeName: { flexShrink: 0, maxWidth: '55%' },
    shrinkable: { flexShrink: 1 },
    pickers: { flexDirection: 'row', gap: SPACING.sm },
    wrapping: { flexWrap: 'wrap' },
    picker: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      minHeight: PICKER_HEIGHT,
      paddingLeft: 10,
      paddingRight: SPACING.sm,
      borderRadius: RADIUS.tile,
    },
    assigneePicker: { flexShrink: 1, paddingLeft: 5 },
  });

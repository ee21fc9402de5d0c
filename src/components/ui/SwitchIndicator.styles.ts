import { StyleSheet } from 'react-native';

import { type Palette, RADIUS } from '@/constants/theme';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.borderStrong,
    },
    trackOn: { backgroundColor: palette.accent },
    disabled: { opacity: 0.4 },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.onBrand,
    },
    thumbOff: { transform: [{ translateX: 0 }] },
    thumbOn: { transform: [{ translateX: THUMB_TRAVEL }] },
  });

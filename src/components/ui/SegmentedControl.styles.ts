import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, SPACING } from '@/constants/theme';

const SEGMENT_HEIGHT = 30;
const TRACK_PADDING = 2;
const VERTICAL_HIT_SLOP = (SIZES.touchTarget - SEGMENT_HEIGHT) / 2;

export const SEGMENT_HIT_SLOP = { top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP };

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: RADIUS.tile,
      backgroundColor: palette.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      minHeight: SEGMENT_HEIGHT,
      paddingHorizontal: SPACING.ms,
      borderRadius: RADIUS.tile - TRACK_PADDING,
    },
    selectedSegment: {
      backgroundColor: palette.segmentSelected,
      boxShadow: `0 1px 2px ${palette.shadow}`,
    },
  });

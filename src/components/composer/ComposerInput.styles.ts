import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SIZES, TYPOGRAPHY } from '@/constants/theme';

const BORDER_WIDTH = 1;
const VERTICAL_PADDING = (SIZES.touchTarget - TYPOGRAPHY.input.lineHeight) / 2;

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      flexShrink: 1,
      minHeight: SIZES.touchTarget + 2 * BORDER_WIDTH,
      flexDirection: 'row',
      alignItems: 'flex-end',
      borderWidth: BORDER_WIDTH,
      borderColor: palette.border,
      borderRadius: RADIUS.group,
      backgroundColor: palette.background,
    },
    focusedFrame: { borderColor: palette.accent },
    noteFrame: { borderColor: palette.noteBorder, backgroundColor: palette.noteBackground },
    focusedNoteFrame: { borderColor: palette.warning },
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minHeight: SIZES.touchTarget,
      // iOS ignores paddingVertical on a multiline input.
      paddingTop: VERTICAL_PADDING,
      paddingBottom: VERTICAL_PADDING,
      paddingLeft: 14,
      paddingRight: 0,
      lineHeight: TYPOGRAPHY.input.lineHeight,
      textAlignVertical: 'top',
    },
  });

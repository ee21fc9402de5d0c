import { StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';

const BUTTON_WIDTH = 76;

export const ACTIONS_WIDTH = 2 * (BUTTON_WIDTH + SPACING.sm);

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    // The inset keeps the buttons from showing through the card's antialiased corners.
    actions: {
      flex: 1,
      flexDirection: 'row',
      justifyContent: 'flex-end',
      gap: SPACING.sm,
      padding: 1,
    },
    button: {
      width: BUTTON_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      borderRadius: RADIUS.group,
    },
    rename: { backgroundColor: palette.accent },
    delete: { backgroundColor: palette.danger },
  });

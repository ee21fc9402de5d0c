import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

const ILLUSTRATION_SIZE = 96;

export const getStyles = () =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.lg,
    },
    compactContainer: { paddingVertical: SPACING.ms },
    illustration: {
      width: ILLUSTRATION_SIZE,
      height: ILLUSTRATION_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.sm,
    },
    outerCircle: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, opacity: 0.45 },
    text: { maxWidth: 310, textAlign: 'center' },
    action: { marginTop: SPACING.sm },
  });

import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
    // expo-image decodes to the layout size, so this doubles the resolution. Decoding a camera's
    // full 50 megapixels instead would exceed the 100 MB that Android can draw, and crash.
    zoomableImage: {
      position: 'absolute',
      top: '-50%',
      left: '-50%',
      width: '200%',
      height: '200%',
      transform: [{ scale: 0.5 }],
    },
    notice: { paddingHorizontal: SPACING.sm, textAlign: 'center' },
  });

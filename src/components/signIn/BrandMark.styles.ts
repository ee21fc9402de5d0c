import { StyleSheet } from 'react-native';

import { type Palette, RADIUS } from '@/constants/theme';

export const getStyles = (palette: Palette) =>
  StyleSheet.create({
    mark: { alignItems: 'center', justifyContent: 'center' },
    halo: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: palette.brand },
    outerHalo: { width: '100%', height: '100%', opacity: 0.07 },
    innerHalo: { width: '76%', height: '76%', opacity: 0.1 },
    disc: {
      width: '54%',
      height: '54%',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 8,
      borderColor: palette.surface,
      backgroundColor: palette.brand,
      boxShadow: [
        { offsetX: 0, offsetY: 14, blurRadius: 36, spreadDistance: -14, color: palette.brand },
      ],
    },
  });

import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    button: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: { opacity: 0.4 },
  });

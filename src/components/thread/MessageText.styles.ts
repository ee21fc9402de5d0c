import { StyleSheet } from 'react-native';

export const getStyles = () =>
  StyleSheet.create({
    rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
    link: { textDecorationLine: 'underline' },
  });

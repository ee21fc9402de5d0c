import { StyleSheet } from 'react-native';

export const getStyles = () =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
    label: { flexShrink: 1 },
  });

import { StyleSheet } from 'react-native';

export const getStyles = () =>
  StyleSheet.create({
    notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
    icon: { paddingTop: 2 },
    text: { flex: 1 },
  });

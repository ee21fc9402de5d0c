import { StyleSheet } from 'react-native';

export const getStyles = () =>
  StyleSheet.create({
    content: { gap: 20, paddingBottom: 20 },
    saveButton: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
    applyButton: { flexGrow: 3, flexShrink: 1, flexBasis: 100 },
  });

import { StyleSheet } from 'react-native';

import { getStyles as getRowStyles } from '@/components/ui/SettingsRow.styles';

export const getStyles = () =>
  StyleSheet.create({
    row: getRowStyles().row,
    toggle: { marginLeft: 'auto' },
  });

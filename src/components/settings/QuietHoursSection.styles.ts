import { StyleSheet } from 'react-native';

import { getStyles as getRowStyles } from '@/components/ui/SettingsRow.styles';
import { SPACING } from '@/constants/theme';

export const getStyles = () =>
  StyleSheet.create({
    row: { ...getRowStyles().row, paddingVertical: SPACING.xs },
    range: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.xs,
    },
    times: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      alignItems: 'center',
      columnGap: SPACING.xs,
    },
    label: { flexGrow: 1, paddingVertical: SPACING.xs },
  });

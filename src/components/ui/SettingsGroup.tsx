import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { getStyles } from './SettingsGroup.styles';

/** A card with a separator between its children. */
export function SettingsGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separator}>{row}</View>
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './Card.styles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles(getStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

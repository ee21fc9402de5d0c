import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({
  children,
  color = 'textMuted',
  style,
}: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="chip"
      weight="700"
      color={color}
      style={[{ letterSpacing: 0.8, textTransform: 'uppercase' }, style]}
    >
      {children}
    </AppText>
  );
}

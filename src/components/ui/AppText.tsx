import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: TextStyle['fontWeight'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight = TYPOGRAPHY[variant].fontWeight,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: palette[color], fontWeight: weight }, style]}
      {...textProps}
    />
  );
}

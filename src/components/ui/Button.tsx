import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getStyles } from './Button.styles';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  outline: 'accentText',
  tinted: 'accentText',
  text: 'accentText',
  danger: 'onDanger',
  dangerOutline: 'danger',
  warning: 'surface',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles(getStyles);
  const { palette } = useTheme();
  const color = disabled ? 'textMuted' : CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={palette[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <AppText
        variant={size === 'regular' ? 'rowTitle' : 'body'}
        weight="600"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

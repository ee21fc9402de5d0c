import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName, Tone } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { getStyles } from './IconButton.styles';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** Draws the icon on a circle of this tone. */
  tone?: Tone;
  /** The color of an icon without a `tone`. */
  color?: ColorName;
  /** The size of the circle, or of an icon without a `tone`. The touch target is always 44. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  tone,
  color = 'accentText',
  size = tone ? 44 : 22,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {tone ? (
        <IconTile icon={icon} tone={tone} size={size} shape="circle" />
      ) : (
        <Icon icon={icon} color={color} size={size} />
      )}
    </Touchable>
  );
}

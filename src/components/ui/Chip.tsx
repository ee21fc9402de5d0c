import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { CHIP_HIT_SLOP, getStyles } from './Chip.styles';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  outline: 'text',
  tinted: 'accentText',
  solid: 'onAccent',
} satisfies Record<string, ColorName>;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  /** Makes the chip a checkbox, or a radio button with `role="radio"`. */
  isChecked?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  trailingIcon?: LucideIcon;
  count?: number;
}

export function Chip({
  label,
  isChecked,
  variant = isChecked ? 'tinted' : 'outline',
  icon,
  iconColor,
  trailingIcon,
  count,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles(getStyles);
  const color = touchableProps.disabled ? 'textMuted' : CONTENT_COLORS[variant];
  const secondaryColor = variant === 'outline' ? 'textMuted' : color;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      hitSlop={CHIP_HIT_SLOP}
      style={[
        styles.chip,
        styles[variant],
        isChecked !== undefined && styles.checkable,
        isChecked && styles.checked,
        style,
      ]}
      {...touchableProps}
    >
      {isChecked && <Icon icon={Check} color={color} size={15} strokeWidth={2.5} />}
      {!isChecked && icon && <Icon icon={icon} color={iconColor ?? secondaryColor} size={15} />}
      <AppText
        variant="snippet"
        weight={variant === 'outline' ? '500' : '600'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="meta" weight="500" color={secondaryColor}>
          {count}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} color={secondaryColor} size={15} />}
    </Touchable>
  );
}

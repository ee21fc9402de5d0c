import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type TextStyle, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { getStyles } from './IconLabel.styles';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  variant?: 'caption' | 'meta';
  color?: ColorName;
  iconColor?: ColorName;
  weight?: TextStyle['fontWeight'];
}

export function IconLabel({
  icon,
  label,
  variant = 'caption',
  color = 'textMuted',
  iconColor = color,
  weight,
}: IconLabelProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={iconColor} size={variant === 'meta' ? 15 : 13} />
      <AppText variant={variant} color={color} weight={weight} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

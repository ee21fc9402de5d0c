import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { useStyles, useToneColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getStyles } from './Badge.styles';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactElement {
  const styles = useStyles(getStyles);
  const { background } = useToneColors(tone);
  const color = TONES[tone].foreground;
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon icon={icon} color={color} size={12} strokeWidth={2.5} />}
      <AppText variant="chip" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'textMuted',
  size = 18,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

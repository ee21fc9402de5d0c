import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, type Tone, TONES } from '@/constants/theme';
import { useToneColors } from '@/hooks/useTheme';

import { Icon } from './Icon';

const MIN_ICON_SIZE = 18;
const ICON_SIZE_RATIO = 0.46;

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 36,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { background } = useToneColors(tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: shape === 'circle' ? RADIUS.pill : RADIUS.tile,
        backgroundColor: background,
      }}
    >
      <Icon
        icon={icon}
        color={TONES[tone].foreground}
        size={Math.max(MIN_ICON_SIZE, Math.round(size * ICON_SIZE_RATIO))}
      />
    </View>
  );
}

import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { useStyles, useToneColors } from '@/hooks/useTheme';
import { getInitials } from '@/utils/text';

import { AppText } from './AppText';
import { getStyles } from './Avatar.styles';
import { Icon } from './Icon';

const NAME_TONES: Tone[] = ['accent', 'success', 'purple', 'indigo', 'warning'];

function getToneForName(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[hash % NAME_TONES.length] ?? 'accent';
}

interface AvatarProps {
  /** `null` draws the placeholder for an unassigned ticket. */
  name: string | null;
  size?: number;
  tone?: Tone;
}

export function Avatar({
  name,
  size = 26,
  tone = getToneForName(name ?? ''),
}: AvatarProps): ReactElement {
  const styles = useStyles(getStyles);
  const { background } = useToneColors(tone);
  const circleStyle = [styles.circle, { width: size, height: size }];

  if (name === null) {
    return (
      <View aria-hidden style={[circleStyle, styles.unassigned]}>
        <Icon icon={User} size={Math.round(size / 2)} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[circleStyle, { backgroundColor: background }]}>
      <AppText
        weight="700"
        color={TONES[tone].foreground}
        allowFontScaling={false}
        style={{ fontSize: Math.round(4 + size * 0.27), lineHeight: size }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

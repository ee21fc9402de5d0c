import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles, useToneColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getStyles } from './Banner.styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  description,
  icon,
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles(getStyles);
  const { background } = useToneColors(tone);
  const color = TONES[tone].foreground;
  useAnnouncement(tone === 'danger' ? title : null);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }, style]}>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant={description ? 'snippet' : 'meta'} weight="600" color={color}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="meta" color={color}>
            {description}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <View style={styles.actionPill}>
            <AppText variant="meta" weight="700" color={color}>
              {action.label}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

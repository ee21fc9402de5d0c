import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useStyles, useToneColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { getStyles } from './EmptyState.styles';
import { IconTile } from './IconTile';

// Below this, the full illustration would push the text and the action out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  title,
  description,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles(getStyles);
  const { background } = useToneColors(tone);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_ILLUSTRATION;

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {isCompact ? (
        <IconTile icon={icon} tone={tone} size={56} shape="circle" />
      ) : (
        <View style={styles.illustration}>
          <View style={[styles.outerCircle, { backgroundColor: background }]} />
          <IconTile icon={icon} tone={tone} size={72} shape="circle" />
        </View>
      )}
      <AppText variant="subject" weight="600" style={styles.text}>
        {title}
      </AppText>
      {description ? (
        <AppText color="textMuted" style={styles.text}>
          {description}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="tinted" size="compact" style={styles.action} />}
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { getStyles } from './InlineNotice.styles';
import { TextButton } from './TextButton';

interface InlineNoticeProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

export function InlineNotice({
  icon,
  text,
  color = 'textMuted',
  action,
}: InlineNoticeProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View aria-live="polite" style={styles.notice}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color} size={14} />
      </View>
      <AppText variant="meta" color={color} style={styles.text}>
        {text}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

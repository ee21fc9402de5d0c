import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { TONES } from '@/constants/theme';
import { useStyles, useToneColors } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectSocketStatus } from '@/store/slices/connectionSlice';

import { getStyles } from './LivePill.styles';

export function LivePill(): ReactElement {
  const styles = useStyles(getStyles);
  const isLive = useAppSelector(selectSocketStatus) === 'open';
  const tone = isLive ? 'success' : 'neutral';
  const { background, foreground } = useToneColors(tone);

  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      <View style={[styles.dot, { backgroundColor: foreground }]} />
      <AppText variant="chip" color={TONES[tone].foreground} maxFontSizeMultiplier={1.3}>
        {isLive ? 'Live' : 'Connecting'}
      </AppText>
    </View>
  );
}

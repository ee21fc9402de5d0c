import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { getStyles, MAX_HEADER_FONT_SCALE } from './TicketHeader.styles';

interface TicketTopBarProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

export function TicketTopBar({ title, subtitle, trailing }: TicketTopBarProps): ReactElement {
  const styles = useStyles(getStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.topBar}>
      <IconButton icon={ChevronLeft} label="Back" size={28} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <AppText weight="700" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

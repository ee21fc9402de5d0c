import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { getStyles } from './ScreenHeader.styles';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          size={28}
          style={styles.back}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="snippet"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

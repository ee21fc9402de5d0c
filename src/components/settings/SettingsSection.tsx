import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, SectionLabel } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './SettingsSection.styles';

interface SettingsSectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View style={styles.section}>
      <SectionLabel style={styles.insetText}>{title}</SectionLabel>
      {children}
      {footnote ? (
        <AppText variant="caption" color="textMuted" style={styles.insetText}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

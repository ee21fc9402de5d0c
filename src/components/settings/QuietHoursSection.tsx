import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NotificationPrefs } from '@/api';
import { AppText, IconTile, SettingsGroup, SettingsSwitchRow } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './QuietHoursSection.styles';
import { SettingsSection } from './SettingsSection';
import { TimeButton } from './TimeButton';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

interface QuietHoursSectionProps {
  prefs: NotificationPrefs;
  isDisabled: boolean;
  onChange: (changes: Partial<NotificationPrefs>) => void;
}

export function QuietHoursSection({
  prefs: { quietStart, quietEnd },
  isDisabled,
  onChange,
}: QuietHoursSectionProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <SettingsSection title="Quiet hours" footnote="Urgent tickets still come through.">
      <SettingsGroup>
        <SettingsSwitchRow
          icon={Moon}
          label="Pause alerts"
          value={quietStart !== null}
          disabled={isDisabled}
          onValueChange={(isOn) => onChange(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
        />
        {quietStart && quietEnd ? (
          <View style={styles.row}>
            <IconTile icon={Clock} tone={isDisabled ? 'neutral' : 'accent'} size={34} />
            <View style={styles.range}>
              <AppText
                variant="input"
                weight="500"
                color={isDisabled ? 'textMuted' : 'text'}
                style={styles.label}
              >
                From
              </AppText>
              <View style={styles.times}>
                <TimeButton
                  label="Quiet hours start"
                  time={quietStart}
                  isDisabled={isDisabled}
                  onChange={(time) => onChange({ quietStart: time })}
                />
                <AppText variant="snippet" color="textMuted">
                  to
                </AppText>
                <TimeButton
                  label="Quiet hours end"
                  time={quietEnd}
                  isDisabled={isDisabled}
                  onChange={(time) => onChange({ quietEnd: time })}
                />
              </View>
            </View>
          </View>
        ) : null}
      </SettingsGroup>
    </SettingsSection>
  );
}

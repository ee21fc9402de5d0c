import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ServerOff from 'lucide-react-native/icons/server-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner, SettingsGroup, SettingsSwitchRow } from '@/components/ui';
import { useNotificationPrefs } from '@/hooks/notifications/useNotificationPrefs';

import { PermissionBanner } from './PermissionBanner';
import { QuietHoursSection } from './QuietHoursSection';
import { SettingsSection } from './SettingsSection';
import { SettingsSkeleton } from './SettingsSkeleton';
import { TestAlertRow } from './TestAlertRow';

const TOGGLES = [
  { field: 'newTickets', label: 'New tickets', icon: Inbox },
  { field: 'repliesMine', label: 'Replies on my tickets', icon: MessageSquare },
  { field: 'assignments', label: 'Assignments to me', icon: UserCheck },
] as const;

interface NotificationSettingsProps {
  isOnline: boolean;
  isPushConfigured: boolean;
}

export function NotificationSettings({
  isOnline,
  isPushConfigured,
}: NotificationSettingsProps): ReactElement {
  const { prefs, isError, refetch, updatePrefs } = useNotificationPrefs();

  function renderPlaceholder(): ReactElement {
    if (!isOnline) {
      return (
        <Banner
          icon={WifiOff}
          tone="neutral"
          title="These settings load when you're back online."
        />
      );
    }
    if (!isError) return <SettingsSkeleton rowCount={TOGGLES.length} />;
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title="Couldn't load your notification settings."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }

  return (
    <>
      <SettingsSection title="Notifications">
        <PermissionBanner />
        {!isPushConfigured && (
          <Banner
            icon={ServerOff}
            title="Alerts aren't set up on your server"
            description="Ask your administrator. The Inbox still updates live."
          />
        )}
        {prefs ? (
          <SettingsGroup>
            {TOGGLES.map(({ field, label, icon }) => (
              <SettingsSwitchRow
                key={field}
                icon={icon}
                label={label}
                value={prefs[field]}
                disabled={!isOnline}
                onValueChange={(value) => updatePrefs({ [field]: value })}
              />
            ))}
            {isPushConfigured && <TestAlertRow isDisabled={!isOnline} />}
          </SettingsGroup>
        ) : (
          renderPlaceholder()
        )}
      </SettingsSection>
      {prefs && <QuietHoursSection prefs={prefs} isDisabled={!isOnline} onChange={updatePrefs} />}
    </>
  );
}

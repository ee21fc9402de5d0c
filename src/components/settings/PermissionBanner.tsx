import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

export function PermissionBanner(): ReactElement | null {
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        title="Notifications are blocked on this phone."
        action={{ label: 'Open settings', onPress: openSystemSettings }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        icon={BellOff}
        title="Notifications are off on this phone."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  return null;
}

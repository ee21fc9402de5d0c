import { useIsFocused } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

/** Says why the app wants to notify, before the system's dialog, which iOS shows only once. */
export function NotificationPrompt(): ReactElement {
  const { shouldShowPrompt, requestPermission, dismissPrompt } = useNotificationPermission();
  const isFocused = useIsFocused();

  return (
    <ConfirmSheet
      isVisible={shouldShowPrompt && isFocused}
      icon={BellRing}
      title="Never miss a request"
      message="Get an alert for new tickets, replies and assignments, even when Counterdesk is closed. You can set quiet hours in Settings."
      confirmLabel="Turn on"
      cancelLabel="Not now"
      onConfirm={requestPermission}
      onClose={dismissPrompt}
    />
  );
}

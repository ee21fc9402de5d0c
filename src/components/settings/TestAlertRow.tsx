import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, SettingsRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { type TestAlertOutcome, useTestAlert } from '@/hooks/notifications/useTestAlert';
import { useTheme } from '@/hooks/useTheme';

const FAILURE_REASONS: Record<Exclude<TestAlertOutcome, 'sent'>, string> = {
  no_device: "This phone couldn't register for alerts. Reopen the app and try again.",
  not_configured: "Alerts aren't set up on your server. Ask your administrator.",
  relay_unreachable: "Your company's alert service isn't answering. Tell your administrator.",
  rejected: 'Apple or Google refused the alert. Tell your administrator.',
  request_failed: "The server didn't answer. Try again in a moment.",
};

function getOutcomeBanner(outcome: TestAlertOutcome, isPermitted: boolean) {
  if (outcome !== 'sent') {
    const description = FAILURE_REASONS[outcome];
    return {
      icon: CircleAlert,
      tone: 'danger',
      title: 'Test alert not sent',
      description,
    } as const;
  }
  if (!isPermitted) {
    const description = 'Allow notifications, then try again.';
    return { icon: CircleAlert, title: 'Sent, but blocked here', description };
  }
  const description = 'It should appear within a few seconds.';
  return { icon: CircleCheck, tone: 'success', title: 'Test alert sent', description } as const;
}

export function TestAlertRow({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { palette } = useTheme();
  const { isSending, outcome, sendTestAlert } = useTestAlert();
  const { permission } = useNotificationPermission();

  return (
    <>
      <SettingsRow
        icon={BellRing}
        label="Send a test alert"
        disabled={isDisabled || isSending}
        aria-busy={isSending}
        trailing={isSending && <ActivityIndicator aria-hidden color={palette.accent} />}
        onPress={sendTestAlert}
      />
      {outcome && (
        <Banner
          {...getOutcomeBanner(outcome, permission === 'granted')}
          style={{ margin: SPACING.sm, marginTop: 0 }}
        />
      )}
    </>
  );
}

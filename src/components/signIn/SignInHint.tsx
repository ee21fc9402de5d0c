import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';

import { Banner, Card, SettingsRow } from '@/components/ui';
import type { SignInNotice } from '@/store/slices/sessionSlice';

type Notice = SignInNotice | 'offline';

const BANNERS: Record<Notice, ComponentProps<typeof Banner>> = {
  offline: { icon: WifiOff, title: 'No connection', description: 'Reconnect to sign in.' },
  not_staff: {
    icon: ShieldAlert,
    tone: 'danger',
    title: 'Staff account required',
    description: 'Ask your administrator for an invitation.',
  },
  deactivated: {
    icon: ShieldAlert,
    tone: 'danger',
    title: 'Account deactivated',
    description: 'Ask your administrator if you still need access.',
  },
  expired: {
    icon: Clock,
    title: 'You were signed out',
    description: 'Sign in again. Anything you typed is kept.',
  },
  failed: {
    icon: CircleAlert,
    tone: 'danger',
    title: "Couldn't sign in",
    description: 'Please try again.',
  },
};

export function SignInHint({ notice }: { notice: Notice | null }): ReactElement {
  if (notice) return <Banner {...BANNERS[notice]} />;
  return (
    <Card>
      <SettingsRow
        icon={ShieldCheck}
        label="Two-step sign-in"
        description="Your password, then a 6-digit code."
      />
    </Card>
  );
}

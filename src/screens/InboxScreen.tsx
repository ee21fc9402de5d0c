import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';

export function InboxScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Inbox" />
    </Screen>
  );
}

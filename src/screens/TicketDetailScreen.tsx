import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';

export function TicketDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Ticket" />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import type { Ticket } from '@/api';
import { STATUS_DISPLAY } from '@/constants/tickets';

import { Badge } from './Badge';

export function StatusChip({ status }: { status: Ticket['status'] }): ReactElement {
  return <Badge {...STATUS_DISPLAY[status]} />;
}

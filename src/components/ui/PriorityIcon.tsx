import type { ReactElement } from 'react';

import type { Ticket } from '@/api';
import { PRIORITY_DISPLAY } from '@/constants/tickets';

import { Icon } from './Icon';

interface PriorityIconProps {
  priority: Ticket['priority'];
  size?: number;
}

export function PriorityIcon({ priority, size = 17 }: PriorityIconProps): ReactElement {
  const { icon, color } = PRIORITY_DISPLAY[priority];
  return <Icon icon={icon} color={color} size={size} strokeWidth={2.25} />;
}

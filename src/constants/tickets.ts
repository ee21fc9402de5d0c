import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';

import type { TicketPriority, TicketStatus } from '@/api';

import type { ColorName, Tone } from './theme';

export const STATUSES: TicketStatus[] = ['new', 'open', 'pending', 'on_hold', 'resolved', 'closed'];

export const STATUS_DISPLAY: Record<TicketStatus, { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'accent' },
  open: { label: 'Open', tone: 'indigo' },
  pending: { label: 'Pending', tone: 'warning' },
  on_hold: { label: 'On hold', tone: 'purple' },
  resolved: { label: 'Resolved', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const PRIORITIES: TicketPriority[] = ['low', 'normal', 'high', 'urgent'];

export const PRIORITY_DISPLAY: Record<
  TicketPriority,
  { label: string; tone: Tone; color: ColorName; icon: LucideIcon }
> = {
  low: { label: 'Low', tone: 'neutral', color: 'priorityLow', icon: ArrowDown },
  normal: { label: 'Normal', tone: 'neutral', color: 'priorityNormal', icon: Equal },
  high: { label: 'High', tone: 'warning', color: 'priorityHigh', icon: ChevronsUp },
  urgent: { label: 'Urgent', tone: 'danger', color: 'priorityUrgent', icon: Flame },
};

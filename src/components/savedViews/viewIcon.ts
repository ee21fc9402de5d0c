import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';

import type { Tone } from '@/constants/theme';
import { PRIORITIES, PRIORITY_DISPLAY, STATUS_DISPLAY } from '@/constants/tickets';
import type { TicketFilter } from '@/services/inbox/ticketFilter';

const STATUS_ICONS = {
  new: Inbox,
  open: Inbox,
  pending: Hourglass,
  on_hold: CirclePause,
  resolved: CircleCheck,
  closed: CircleCheck,
};

/** Chooses an icon for the most distinctive criterion of `filter`. */
export function getViewIcon(filter: TicketFilter): { icon: LucideIcon; tone: Tone } {
  const highestPriority = PRIORITIES.findLast((priority) => filter.priorities.includes(priority));
  const [firstStatus] = filter.statuses;

  if (highestPriority) {
    const { icon, tone } = PRIORITY_DISPLAY[highestPriority];
    return { icon, tone };
  }
  if (filter.assignee !== 'anyone') {
    return { icon: filter.assignee === 'unassigned' ? Inbox : User, tone: 'accent' };
  }
  if (filter.fromDate || filter.toDate) {
    return { icon: Calendar, tone: 'success' };
  }
  if (filter.storeIds.length > 0) {
    return { icon: Store, tone: 'indigo' };
  }
  if (firstStatus) {
    return { icon: STATUS_ICONS[firstStatus], tone: STATUS_DISPLAY[firstStatus].tone };
  }
  return { icon: Bookmark, tone: 'accent' };
}

import History from 'lucide-react-native/icons/history';
import Link from 'lucide-react-native/icons/link-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import type { Message } from '@/api';
import { IconLabel, Touchable } from '@/components/ui';
import { useAuthorName } from '@/hooks/thread/useAuthorName';
import { useOpenTicket } from '@/hooks/ticket/useOpenTicket';
import { formatClockTime } from '@/utils/time';

import { LABEL_HIT_SLOP } from './DeliveryLabel.styles';
import { ThreadDivider } from './ThreadDivider';

export function SystemMessage({ message }: { message: Message }): ReactElement {
  const openTicket = useOpenTicket();
  const actorName = useAuthorName(message);
  const { body, authorName, createdAt, linkedTicketId } = message;
  // "Assigned to X" already names the actor when X took the ticket.
  const isActorNamed = authorName !== null && body.endsWith(authorName);
  const nonBreakingTime = formatClockTime(createdAt).replace(' ', '\u00A0');
  const label = [body, !isActorNamed && actorName, nonBreakingTime].filter(Boolean).join(' · ');

  return (
    <ThreadDivider>
      {linkedTicketId ? (
        <Touchable role="link" hitSlop={LABEL_HIT_SLOP} onPress={() => openTicket(linkedTicketId)}>
          <IconLabel icon={Link} label={label} color="accentText" weight="600" />
        </Touchable>
      ) : (
        <IconLabel icon={body.startsWith('Assigned') ? UserCheck : History} label={label} />
      )}
    </ThreadDivider>
  );
}

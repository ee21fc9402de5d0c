import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RelatedTicketsResponse, Ticket } from '@/api';
import { AppText, Button, SectionLabel, Sheet } from '@/components/ui';
import type { GroupReplyFlow } from '@/hooks/related/useGroupReply';
import { useStyles } from '@/hooks/useTheme';
import { getSelectableTickets } from '@/services/related/groupReply';
import { formatCount } from '@/utils/text';

import { getStyles } from './RelatedTickets.styles';
import { ResolvedTicketRow } from './ResolvedTicketRow';
import { UnresolvedTicketRow } from './UnresolvedTicketRow';

interface RelatedTicketsSheetProps {
  ticket: Ticket;
  related: RelatedTicketsResponse;
  flow: GroupReplyFlow;
}

export function RelatedTicketsSheet({
  ticket,
  related,
  flow,
}: RelatedTicketsSheetProps): ReactElement {
  const styles = useStyles(getStyles);
  const { resolved } = related;
  const unresolved = getSelectableTickets(related.unresolved, flow.recipients.slice(1));
  const selectedIds = flow.tickets.map(({ id }) => id);
  const otherCount = selectedIds.length - 1;
  const hasUnsentText = flow.body !== '';

  return (
    <Sheet
      isVisible={flow.step === 'select'}
      title="Related tickets"
      subtitle={unresolved.length > 0 ? 'Tick the ones with the same problem' : undefined}
      footer={
        (unresolved.length > 0 || hasUnsentText) && (
          <Button
            label={
              otherCount > 0
                ? `Reply to #${ticket.number} and ${formatCount(otherCount, 'other')}`
                : 'Write one reply'
            }
            disabled={otherCount === 0 && !hasUnsentText}
            style={styles.primaryButton}
            onPress={() => flow.setStep('write')}
          />
        )
      }
      onClose={() => flow.setStep(null)}
    >
      {unresolved.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>Unresolved, from the last day</SectionLabel>
          {unresolved.map((item) => (
            <UnresolvedTicketRow
              key={item.ticket.id}
              isSelected={selectedIds.includes(item.ticket.id)}
              onToggle={() =>
                flow.toggleRecipient({ ticket: item.ticket, lastSeenMessage: item.newestMessage })
              }
              {...item}
            />
          ))}
        </View>
      )}
      {resolved.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>How it was fixed before</SectionLabel>
          {resolved.map((item) => (
            <ResolvedTicketRow key={item.ticket.id} {...item} />
          ))}
        </View>
      )}
      {unresolved.length + resolved.length === 0 && (
        <AppText color="textMuted">No other ticket reports this now.</AppText>
      )}
    </Sheet>
  );
}

import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MessageText } from '@/components/thread/MessageText';
import {
  Avatar,
  Banner,
  Button,
  OfflineBanner,
  SectionLabel,
  SettingsGroup,
  Sheet,
} from '@/components/ui';
import { STATUS_DISPLAY } from '@/constants/tickets';
import type { GroupReplyFlow } from '@/hooks/related/useGroupReply';
import { useStyles } from '@/hooks/useTheme';
import { findRevealedName } from '@/services/related/groupReply';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { formatCount } from '@/utils/text';

import { getStyles } from './RelatedTickets.styles';
import { TicketSummary } from './TicketSummary';

export function GroupConfirmSheet({ flow }: { flow: GroupReplyFlow }): ReactElement {
  const styles = useStyles(getStyles);
  const isOnline = useAppSelector(selectIsOnline);
  const { tickets } = flow;
  const [firstTicket] = tickets;
  const revealedName = findRevealedName(flow.body, tickets);

  return (
    <Sheet
      isVisible={flow.step === 'confirm'}
      title={`Send ${formatCount(tickets.length, 'reply', 'replies')}?`}
      subtitle={`Each ticket will be set to ${STATUS_DISPLAY[flow.status].label}`}
      footer={
        <>
          <Button
            label="Back"
            variant="secondary"
            style={styles.secondaryButton}
            onPress={() => flow.setStep('write')}
          />
          <Button
            label={`Send to ${tickets.length}`}
            icon={Send}
            disabled={!isOnline}
            style={styles.primaryButton}
            onPress={flow.sendReplies}
          />
        </>
      }
      onClose={() => flow.setStep(null)}
    >
      {!isOnline && <OfflineBanner title="Reconnect to send. Your text is kept." />}
      {revealedName && (
        <Banner
          icon={TriangleAlert}
          title={`Everyone will read “${revealedName}”`}
          description="Go back and write {requester} or {store} to give each their own name."
        />
      )}
      {firstTicket && (
        <View style={styles.section}>
          <SectionLabel>{`Preview for #${firstTicket.number}`}</SectionLabel>
          <View style={styles.preview}>
            <MessageText text={flow.getFilledBody(firstTicket)} />
          </View>
        </View>
      )}
      <View style={styles.section}>
        <SectionLabel>Who gets it</SectionLabel>
        <SettingsGroup>
          {tickets.map((ticket) => (
            <View key={ticket.id} accessible style={styles.listItem}>
              <TicketSummary
                ticket={ticket}
                leading={<Avatar name={ticket.requesterName} size={40} />}
                description={`${ticket.requesterName}\n${ticket.requesterContact}`}
              />
            </View>
          ))}
        </SettingsGroup>
      </View>
    </Sheet>
  );
}

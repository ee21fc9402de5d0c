import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { AppText, Button, SectionLabel, SettingsGroup, SheetPlaceholder } from '@/components/ui';
import { useOtherTickets } from '@/hooks/ticket/useOtherTickets';
import { useStyles } from '@/hooks/useTheme';

import { OtherTicketRow } from './OtherTicketRow';
import { getStyles } from './StoreCard.styles';

const COLLAPSED_ROW_COUNT = 4;

export function OtherTickets({ ticket }: { ticket: Ticket }): ReactElement {
  const styles = useStyles(getStyles);
  const { query, tickets } = useOtherTickets(ticket);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTickets = (isExpanded ? tickets : tickets?.slice(0, COLLAPSED_ROW_COUNT)) ?? [];
  const hiddenCount = (tickets?.length ?? 0) - visibleTickets.length;

  return (
    <View style={styles.section}>
      <SectionLabel>Other recent tickets</SectionLabel>
      {!tickets && <SheetPlaceholder contentName="other tickets" query={query} />}
      {tickets?.length === 0 && (
        <AppText variant="snippet" color="textMuted">
          This is the only ticket from this store.
        </AppText>
      )}
      {visibleTickets.length > 0 && (
        <SettingsGroup>
          {visibleTickets.map((otherTicket) => (
            <OtherTicketRow key={otherTicket.id} ticket={otherTicket} />
          ))}
          {hiddenCount > 0 && (
            <Button
              label={`Show ${hiddenCount} more`}
              variant="text"
              size="compact"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </SettingsGroup>
      )}
    </View>
  );
}

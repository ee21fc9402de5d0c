import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Ticket } from '@/api';
import { AssignSheet } from '@/components/assignment/AssignSheet';
import { StoreCardSheet } from '@/components/storeCard/StoreCardSheet';
import { AppText, IconButton } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { EditTicketSheet } from './EditTicketSheet';
import { HeaderPickers, type PickerName } from './HeaderPickers';
import { PrioritySheet } from './PrioritySheet';
import { StatusSheet } from './StatusSheet';
import { StoreLine } from './StoreLine';
import { getStyles, MAX_HEADER_FONT_SCALE } from './TicketHeader.styles';
import { TicketSubject } from './TicketSubject';
import { TicketTopBar } from './TicketTopBar';
import { WaitingTime } from './WaitingTime';

type SheetName = PickerName | 'edit' | 'storeCard';

interface TicketHeaderProps {
  ticket: Ticket;
  /** Leaves only the top bar, to make room for the keyboard. */
  isCollapsed: boolean;
}

export function TicketHeader({ ticket, isCollapsed }: TicketHeaderProps): ReactElement {
  const styles = useStyles(getStyles);
  const isOnline = useAppSelector(selectIsOnline);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  function getSheetProps(sheetName: SheetName) {
    return { ticket, isVisible: visibleSheet === sheetName, onClose: () => setVisibleSheet(null) };
  }

  return (
    <View>
      <TicketTopBar
        title={`#${ticket.number}`}
        subtitle={
          isCollapsed ? (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {ticket.subject}
            </AppText>
          ) : (
            <WaitingTime ticket={ticket} />
          )
        }
        trailing={
          <IconButton
            icon={Pencil}
            label="Edit ticket"
            size={20}
            disabled={!isOnline}
            onPress={() => setVisibleSheet('edit')}
          />
        }
      />
      {!isCollapsed && (
        <View style={styles.details}>
          <TicketSubject subject={ticket.subject} />
          <StoreLine ticket={ticket} onPress={() => setVisibleSheet('storeCard')} />
          <HeaderPickers ticket={ticket} disabled={!isOnline} onOpen={setVisibleSheet} />
        </View>
      )}
      <StatusSheet {...getSheetProps('status')} />
      <PrioritySheet {...getSheetProps('priority')} />
      <AssignSheet {...getSheetProps('assignee')} />
      <EditTicketSheet {...getSheetProps('edit')} />
      <StoreCardSheet {...getSheetProps('storeCard')} />
    </View>
  );
}

import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import type { TicketSheetProps } from '@/components/ticket/ticketSheetProps';
import { Sheet } from '@/components/ui';
import { useStoreNote } from '@/hooks/ticket/useStoreNote';

import { OtherTickets } from './OtherTickets';
import { RequesterCard } from './RequesterCard';
import { StoreNote } from './StoreNote';
import { StoreNoteSheet } from './StoreNoteSheet';

export function StoreCardSheet({ ticket, isVisible, onClose }: TicketSheetProps): ReactElement {
  const note = useStoreNote(ticket.storeId, isVisible);
  return (
    <>
      <Sheet
        isVisible={isVisible && !note.edit}
        icon={Store}
        title={ticket.storeName}
        subtitle={note.store?.active === false ? 'Inactive: takes no new requests' : undefined}
        onClose={onClose}
      >
        <RequesterCard ticket={ticket} />
        <StoreNote note={note} />
        <OtherTickets ticket={ticket} />
      </Sheet>
      <StoreNoteSheet note={note} />
    </>
  );
}

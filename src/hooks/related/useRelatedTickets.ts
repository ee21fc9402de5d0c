import { useEffect, useEffectEvent } from 'react';

import { type RelatedTicketsResponse, type SocketEvent, useListRelatedTicketsQuery } from '@/api';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { socketEventReceived } from '@/store/actions';
import { addAppListener, useAppDispatch } from '@/store/hooks';

const REFETCH_DELAY_MS = 1000;
const NO_RELATED_TICKETS: RelatedTicketsResponse = {
  otherStoreCount: 0,
  unresolved: [],
  resolved: [],
};

function canChangeRelatedTickets(event: SocketEvent, related: RelatedTicketsResponse): boolean {
  if (event.type === 'ticket.created' || event.type === 'ticket.removed') return true;
  return (
    event.type === 'message.created' &&
    related.unresolved.some(({ ticket }) => ticket.id === event.ticket.id)
  );
}

/** Returns the tickets like this one, and keeps them current while it is on screen. */
export function useRelatedTickets(ticketId: string): RelatedTicketsResponse {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  const { data: related = NO_RELATED_TICKETS, refetch } = useListRelatedTicketsQuery(
    { ticketId },
    { skip: !isOnScreen },
  );

  const shouldRefetch = useEffectEvent((event: SocketEvent) =>
    canChangeRelatedTickets(event, related),
  );
  useEffect(() => {
    if (!isOnScreen) return;
    const removeListener = dispatch(
      addAppListener({
        actionCreator: socketEventReceived,
        effect: async ({ payload: event }, { cancelActiveListeners, delay }) => {
          if (!shouldRefetch(event)) return;
          cancelActiveListeners();
          await delay(REFETCH_DELAY_MS);
          void refetch();
        },
      }),
    );
    return () => removeListener({ cancelActive: true });
  }, [dispatch, isOnScreen, refetch]);

  return related;
}

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';

import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { socketEventReceived } from '@/store/actions';
import { addAppListener, useAppDispatch } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import { showToast } from '@/utils/toast';

/** Says who changed the ticket's header while the user is looking at it. */
export function useLiveEditToast(ticketId: string, topOffset: number | undefined): void {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (!isOnScreen) return;
    return dispatch(
      addAppListener({
        actionCreator: socketEventReceived,
        effect: ({ payload: event }, { getState }) => {
          if (!('changeSummary' in event) || event.ticket.id !== ticketId) return;
          if (event.changeSummary && event.actorId !== selectCurrentUser(getState())?.id) {
            showToast(event.changeSummary, { icon: RefreshCw, topOffset });
          }
        },
      }),
    );
  }, [dispatch, isOnScreen, ticketId, topOffset]);
}

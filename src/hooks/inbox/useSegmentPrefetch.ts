import { useEffect } from 'react';

import type { ListTicketsApiArg } from '@/api';
import { TicketListLoader } from '@/services/inbox/ticketListLoader';
import { resyncRequested } from '@/store/actions';
import { addAppListener, useAppStore } from '@/store/hooks';

// The displayed list loads first.
export const PREFETCH_DELAY_MS = 1500;
const SEGMENT_ASSIGNEES = [undefined, 'me', 'unassigned'];

/** After each resync, loads the segments beside `request`, so that they also open offline. */
export function useSegmentPrefetch(request: ListTicketsApiArg): void {
  const store = useAppStore();

  useEffect(() => {
    if (request.query) return;
    const loaders = SEGMENT_ASSIGNEES.filter((assignee) => assignee !== request.assignee).map(
      (assignee) => new TicketListLoader(store, { ...request, assignee }),
    );
    const deactivateFunctions = loaders.map((loader) => loader.activate());
    const removeListener = store.dispatch(
      addAppListener({
        actionCreator: resyncRequested,
        effect: async (_action, { cancelActiveListeners, delay }) => {
          cancelActiveListeners();
          await delay(PREFETCH_DELAY_MS);
          // A segment that fails here loads when it is opened, or at the next resync.
          await Promise.allSettled(loaders.map((loader) => loader.reload()));
        },
      }),
    );
    return () => {
      deactivateFunctions.forEach((deactivate) => deactivate());
      removeListener({ cancelActive: true });
    };
  }, [request, store]);
}

import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { api, type ListTicketsApiArg } from '@/api';
import { TicketListLoader } from '@/services/inbox/ticketListLoader';
import { resyncRequested, socketEventReceived } from '@/store/actions';
import { addAppListener, useAppSelector, useAppStore } from '@/store/hooks';
import { getRequestKey, selectTicketList, type TicketList } from '@/store/slices/inboxSlice';

export const RELOAD_THROTTLE_MS = 500;

const { assignTicket, sendMessage, updateTicket } = api.endpoints;

const isResyncOrOwnChange = isAnyOf(
  resyncRequested,
  updateTicket.matchFulfilled,
  assignTicket.matchFulfilled,
  sendMessage.matchFulfilled,
);

function canChangeList(action: UnknownAction): boolean {
  return (
    isResyncOrOwnChange(action) || (socketEventReceived.match(action) && 'ticket' in action.payload)
  );
}

export interface TicketListResult {
  /** The cached list until the first response, and null when there is none. */
  list: TicketList | null;
  /** The error of the last load, until the next one succeeds. */
  error: unknown;
  reload: () => Promise<void>;
  loadNextPage: () => Promise<void>;
}

/** Loads the list for `request`, which must be memoized, and keeps its membership current. */
export function useTicketList(request: ListTicketsApiArg): TicketListResult {
  const store = useAppStore();
  const list = useAppSelector((state) => selectTicketList(state, getRequestKey(request)));
  const loader = useMemo(() => new TicketListLoader(store, request), [store, request]);
  const [errors, setErrors] = useState(() => new WeakMap<TicketListLoader, unknown>());

  const trackLoad = useCallback(
    (load: Promise<void>) =>
      load.then(
        () => setErrors((current) => (current.has(loader) ? new WeakMap() : current)),
        (error: unknown) => setErrors(new WeakMap([[loader, error]])),
      ),
    [loader],
  );
  const reload = useCallback(() => trackLoad(loader.reload()), [loader, trackLoad]);
  const loadNextPage = useCallback(() => trackLoad(loader.loadNextPage()), [loader, trackLoad]);

  useEffect(() => {
    const deactivateLoader = loader.activate();
    const removeListener = store.dispatch(
      addAppListener({
        predicate: canChangeList,
        effect: async (_action, { delay, subscribe, unsubscribe }) => {
          unsubscribe();
          await delay(RELOAD_THROTTLE_MS);
          subscribe();
          void reload();
        },
      }),
    );
    void reload();
    return () => {
      deactivateLoader();
      removeListener({ cancelActive: true });
    };
  }, [loader, reload, store]);

  return { list, error: errors.get(loader), reload, loadNextPage };
}

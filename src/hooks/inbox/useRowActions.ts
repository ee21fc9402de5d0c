import { useCallback, useEffect, useRef } from 'react';

import type { Ticket } from '@/api';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import {
  resolveTicketWithUndo,
  type RowAction,
  takeTicketWithUndo,
} from '@/services/inbox/rowActions';
import { useAppDispatch } from '@/store/hooks';

const ACTION_THUNKS = { take: takeTicketWithUndo, resolve: resolveTicketWithUndo };

/** Returns the function that runs a row action. Leaving the screen or the app ends its Undo. */
export function useRowActions(): (action: RowAction, ticket: Ticket) => void {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  const expireUndoRef = useRef<() => void>(null);

  useEffect(() => {
    if (!isOnScreen) {
      expireUndoRef.current?.();
    }
  }, [isOnScreen]);

  return useCallback(
    (action, ticket) => {
      expireUndoRef.current = dispatch(ACTION_THUNKS[action](ticket));
    },
    [dispatch],
  );
}

import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import { api, isNetworkError, isRetryableError } from '@/api';
import { resyncRequested } from '@/store/actions';
import {
  onlineStatusChanged,
  selectIsActive,
  selectIsForeground,
  selectIsOnline,
} from '@/store/slices/connectionSlice';
import type { AppStartListening, RootState } from '@/store/types';

export const HEALTH_PATH = '/health/live';
const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 3000;
const LOST_REQUEST_DELAY_MS = 5000;

/** Probes the server now and, while it is unreachable, until it answers. */
export const probeRequested = createAction('connection/probeRequested');

async function isServerReachable(publicClient: AxiosInstance): Promise<boolean> {
  try {
    await publicClient.get(HEALTH_PATH, { timeout: PROBE_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}

function shouldProbe(action: UnknownAction, state: RootState): boolean {
  // One failed request does not prove an outage, so the probe decides.
  return (
    probeRequested.match(action) || (selectIsOnline(state) && isRetryableError(action.payload))
  );
}

export function addConnectivityListeners(startAppListening: AppStartListening): void {
  startAppListening({
    predicate: shouldProbe,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, extra, getState, pause }) => {
      cancelActiveListeners();
      while (selectIsForeground(getState())) {
        const isOnline = await pause(isServerReachable(extra.publicClient));
        dispatch(onlineStatusChanged({ isOnline }));
        if (isOnline) return;
        await delay(PROBE_INTERVAL_MS);
      }
    },
  });

  startAppListening({
    predicate: (_action, state, previousState) =>
      selectIsActive(state) && !selectIsActive(previousState),
    effect: (_action, { dispatch }) => {
      dispatch(resyncRequested());
    },
  });

  // A weak signal can lose a request while the probe gets through, and then nothing reconnects.
  startAppListening({
    predicate: (action) => isNetworkError(action.payload),
    effect: async (_action, { cancelActiveListeners, condition, dispatch, getState }) => {
      cancelActiveListeners();
      const hasResynced = await condition(resyncRequested.match, LOST_REQUEST_DELAY_MS);
      if (!hasResynced && selectIsActive(getState())) dispatch(resyncRequested());
    },
  });

  startAppListening({
    actionCreator: resyncRequested,
    effect: async (_action, { cancelActiveListeners, dispatch, pause }) => {
      cancelActiveListeners();
      // A running query may have read before the missed events, and RTK Query would not repeat it.
      await pause(Promise.all(dispatch(api.util.getRunningQueriesThunk())));
      dispatch(api.internalActions.onOnline());
    },
  });
}

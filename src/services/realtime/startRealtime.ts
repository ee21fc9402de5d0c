import { api } from '@/api';
import { probeRequested } from '@/services/connectivity/connectivityListeners';
import { resyncRequested, socketEventReceived } from '@/store/actions';
import { addAppListener } from '@/store/hooks';
import { selectIsActive, socketStatusChanged } from '@/store/slices/connectionSlice';
import { presenceAnnounced } from '@/store/slices/presenceSlice';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import type { AppThunk, RootState } from '@/store/types';

import { type RealtimeClient, startRealtimeClient } from './realtimeClient';
import type { Heartbeat } from './socketConnection';

const DEFAULT_HEARTBEAT: Heartbeat = { intervalMs: 15_000, timeoutMs: 10_000 };

function shouldConnect(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsActive(state);
}

const connectToStore =
  (heartbeat: Heartbeat): AppThunk<RealtimeClient> =>
  (dispatch, _getState, { apiUrl, tokenManager }) =>
    startRealtimeClient({
      url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
      heartbeat,
      getAccessToken: () => tokenManager.getAccessToken(),
      // /me renews an expired token through its 401, and names the reason if the account is refused.
      renewAccessToken: () =>
        dispatch(api.endpoints.getMe.initiate(undefined, { forceRefetch: true, subscribe: false })),
      onEvent: (event) => dispatch(socketEventReceived(event)),
      onStatusChange: (status) => {
        dispatch(socketStatusChanged(status));
        if (status === 'open') dispatch(resyncRequested());
      },
      onConnectionLost: () => dispatch(probeRequested()),
    });

/** Holds a socket while signed in, online and in the foreground. Returns the function that stops it. */
export const startRealtime =
  (heartbeat = DEFAULT_HEARTBEAT): AppThunk<() => void> =>
  (dispatch, getState) => {
    let client: RealtimeClient | undefined;

    function updateClient(): void {
      client?.stop();
      client = shouldConnect(getState()) ? dispatch(connectToStore(heartbeat)) : undefined;
    }

    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          shouldConnect(state) !== shouldConnect(previousState),
        effect: updateClient,
      }),
    );
    dispatch(
      addAppListener({
        actionCreator: presenceAnnounced,
        effect: ({ payload }) => client?.send({ type: 'presence', ...payload }),
      }),
    );
    updateClient();

    return () => client?.stop();
  };

import type { SocketEvent } from '@/api';
import type { SocketStatus } from '@/store/slices/connectionSlice';

import { getReconnectDelayMs } from './backoff';
import { type Heartbeat, openSocketConnection, type SocketConnection } from './socketConnection';

const UNAUTHORIZED_CLOSE_CODE = 4401;

type ClientOptions = {
  url: string;
  heartbeat: Heartbeat;
  getAccessToken: () => Promise<string>;
  renewAccessToken: () => Promise<unknown>;
  onEvent: (event: SocketEvent) => void;
  onStatusChange: (status: SocketStatus) => void;
  onConnectionLost: () => void;
};

export type RealtimeClient = { send: (frame: object) => void; stop: () => void };

/** Keeps a socket open, reconnecting with backoff, until `stop` is called. */
export function startRealtimeClient(options: ClientOptions): RealtimeClient {
  const { url, heartbeat } = options;
  let connection: SocketConnection | undefined;
  let reconnectTimerId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function handleEvent(event: SocketEvent): void {
    if (event.type === 'connection.ready') {
      options.onStatusChange('open');
      return;
    }
    // Not reset on 'connection.ready', or a server that accepts and then drops would get no backoff.
    failureCount = 0;
    if (event.type !== 'pong') options.onEvent(event);
  }

  async function connect(): Promise<void> {
    const accessToken = await options.getAccessToken().catch(() => null);
    if (isStopped) return;
    if (accessToken) {
      connection = openSocketConnection({ url, accessToken, heartbeat, onEvent: handleEvent });
      const closeCode = await connection.closed;
      if (isStopped) return;
      options.onStatusChange('connecting');
      if (closeCode === UNAUTHORIZED_CLOSE_CODE) await options.renewAccessToken();
      if (isStopped) return;
    }
    reconnectTimerId = setTimeout(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
    options.onConnectionLost();
  }

  options.onStatusChange('connecting');
  void connect();

  return {
    send: (frame) => connection?.send(frame),
    stop() {
      isStopped = true;
      clearTimeout(reconnectTimerId);
      connection?.close();
      options.onStatusChange('closed');
    },
  };
}

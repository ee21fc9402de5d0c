import type { SocketEvent } from '@/api';

const PROTOCOL = 'counterdesk.v1';

export type Heartbeat = { intervalMs: number; timeoutMs: number };

type ConnectionOptions = {
  url: string;
  accessToken: string;
  heartbeat: Heartbeat;
  onEvent: (event: SocketEvent) => void;
};

export type SocketConnection = {
  send: (frame: object) => void;
  close: () => void;
  /** Resolves with the close code, or with null after a timeout or `close()`. */
  closed: Promise<number | null>;
};

/** Opens one socket. React Native's has no read timeout, so silence after a ping closes it. */
export function openSocketConnection(options: ConnectionOptions): SocketConnection {
  const { url, accessToken, heartbeat, onEvent } = options;
  const socket = new WebSocket(url, [PROTOCOL, `bearer.${accessToken}`]);
  let resolveClosed: (closeCode: number | null) => void;
  const closed = new Promise<number | null>((resolve) => (resolveClosed = resolve));
  let timerId = setTimeout(close, heartbeat.timeoutMs);

  function send(frame: object): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }

  function sendPing(): void {
    send({ type: 'ping' });
    timerId = setTimeout(close, heartbeat.timeoutMs);
  }

  // On a dead link the close event can take minutes, so this does not wait for it.
  function finish(closeCode: number | null): void {
    clearTimeout(timerId);
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores `close()` during the handshake, and opens the socket anyway.
    socket.onopen = () => socket.close();
    socket.close();
    resolveClosed(closeCode);
  }

  function close(): void {
    finish(null);
  }

  socket.onmessage = ({ data }) => {
    clearTimeout(timerId);
    timerId = setTimeout(sendPing, heartbeat.intervalMs);
    onEvent(JSON.parse(data) as SocketEvent);
  };
  socket.onclose = ({ code }) => finish(code ?? null);
  // A close event follows each error.
  socket.onerror = () => {};

  return { send, close, closed };
}

import { openSocketConnection } from './socketConnection';

it('closes a socket that finishes its handshake after `close`', () => {
  const socket = { close: jest.fn(), onopen: () => {} };
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  const connection = openSocketConnection({
    url: 'wss://example.com/ws',
    accessToken: 'token',
    heartbeat: { intervalMs: 1000, timeoutMs: 1000 },
    onEvent: jest.fn(),
  });
  connection.close();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(1);
});

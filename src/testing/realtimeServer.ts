import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { SocketEvent } from '@/api';

type Command =
  | { name: 'emit'; events: SocketEvent[] }
  | { name: 'close'; code: number }
  | { name: 'drop' | 'silence' };

/** Starts server/dev/realtime_server.py on a free loopback port. */
export async function startRealtimeServer() {
  const serverProcess = spawn('poetry', ['run', 'python', '-m', 'dev.realtime_server'], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface(serverProcess.stdout);
  const [firstLine] = await once(lines, 'line');

  const offeredProtocols: string[] = [];
  const receivedFrames: object[] = [];
  lines.on('line', (line) => {
    const record = JSON.parse(line);
    if (record.frame) receivedFrames.push(record.frame);
    else offeredProtocols.push(record.offeredProtocols);
  });

  return {
    apiUrl: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    offeredProtocols,
    receivedFrames,
    run: (command: Command) => serverProcess.stdin.write(`${JSON.stringify(command)}\n`),
    async stop() {
      serverProcess.stdin.end();
      await once(serverProcess, 'exit');
    },
  };
}

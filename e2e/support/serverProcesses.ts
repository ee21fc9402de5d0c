import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { API_PORT, API_URL } from './settings';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const DEV_ENTRY_ARGUMENTS = ['-C', SERVER_DIRECTORY, 'run', 'python', '-m', 'dev'];
const env = { ...process.env, E2E_API_PORT: String(API_PORT), PYTHONUNBUFFERED: '1' };

export async function runDevCommand(...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('poetry', [...DEV_ENTRY_ARGUMENTS, ...args], {
    env,
  });
  return stdout;
}

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

async function isApiReady(): Promise<boolean> {
  const response = await fetch(`${API_URL}/health/ready`).catch(() => null);
  return response?.ok ?? false;
}

/** The API, with its SMTP and webhook sinks, and the worker, on a new database. */
export class ServerProcesses {
  private readonly children = new Map<'api' | 'worker', ChildProcess>();
  private output = '';

  async start(): Promise<void> {
    await runDevCommand('prepare');
    const worker = this.spawnProcess('worker');
    await this.startApi();
    await this.waitUntil(worker, async () => this.output.includes('worker_started'));
  }

  async stop(): Promise<void> {
    await Promise.all([this.killProcess('api'), this.killProcess('worker')]);
  }

  /** Starts the API unless it is running. */
  async startApi(): Promise<void> {
    if (!this.children.has('api')) await this.waitUntil(this.spawnProcess('api'), isApiReady);
  }

  /** Kills the API. The captured mail, pushes and webhooks go with it. */
  killApi(): Promise<void> {
    return this.killProcess('api');
  }

  /** Returns what both processes have logged since the previous call. */
  takeOutput(): string {
    const { output } = this;
    this.output = '';
    return output;
  }

  private spawnProcess(name: 'api' | 'worker'): ChildProcess {
    const child = spawn('poetry', [...DEV_ENTRY_ARGUMENTS, name], { env });
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }
    this.children.set(name, child);
    return child;
  }

  private async killProcess(name: 'api' | 'worker'): Promise<void> {
    const child = this.children.get(name);
    this.children.delete(name);
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  private async waitUntil(child: ChildProcess, isReady: () => Promise<boolean>): Promise<void> {
    while (!(await isReady())) {
      if (!isRunning(child)) throw new Error(`A server process exited:\n${this.output}`);
      await sleep(100);
    }
  }
}

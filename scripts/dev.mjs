// Prepares the database, then runs the API, the worker and Expo until one exits or Ctrl-C.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently } from 'concurrently';
import qrCode from 'qrcode-terminal';

const PYTHON_ARGUMENTS = ['-C', 'server', 'run', 'python'];
const DEV_ENTRY_COMMAND = `poetry ${PYTHON_ARGUMENTS.join(' ')} -m dev`;

if (existsSync('.env')) process.loadEnvFile('.env');
const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT || '8000';
const expoPort = process.env.RCT_METRO_PORT || '8081';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function prepareServer() {
  const importCheck = spawnSync('poetry', [...PYTHON_ARGUMENTS, '-c', 'import counterdesk']);
  if (importCheck.error) exitWithError('Poetry is not on PATH. Install it as the README says.');
  if (importCheck.status !== 0) {
    exitWithError("The server's packages are missing. Run: poetry -C server install");
  }
  const prepareArguments = [...PYTHON_ARGUMENTS, '-m', 'dev', 'prepare', ...process.argv.slice(2)];
  const { status } = spawnSync('poetry', prepareArguments, { stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

function isSignedInToExpo() {
  return spawnSync('expo whoami', { shell: true }).status === 0;
}

function getLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address || 'localhost';
}

async function waitUntilServing(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(250, null, { ref: false });
}

async function printAddresses() {
  await waitUntilServing(`http://localhost:${apiPort}/health/ready`);
  await waitUntilServing(`http://localhost:${expoPort}/status`);
  const phoneUrl = `exp://${getLanHost()}:${expoPort}`;
  console.log();
  qrCode.generate(phoneUrl, { small: true });
  console.log(`  Phone      ${phoneUrl}  (scan the code, on the same network)`);
  console.log(`  Preview    http://localhost:${expoPort}`);
  console.log(`  Dev page   http://localhost:${apiPort}/dev  (test logins, mail and pushes)`);
  console.log('  Ctrl-C stops everything.\n');
}

prepareServer();

const { result } = concurrently(
  [
    { name: 'api', command: `${DEV_ENTRY_COMMAND} api --watch` },
    { name: 'worker', command: `${DEV_ENTRY_COMMAND} worker --watch` },
    {
      name: 'expo',
      command: `expo start dev --port ${expoPort}`,
      // Expo Go on an iPhone needs the CLI's account, which offline mode ignores.
      env: { EXPO_OFFLINE: isSignedInToExpo() ? '0' : '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], padPrefix: true, prefixColors: 'auto' },
);
void printAddresses();
await result.catch(() => process.exit(1));

// Builds the iOS and Android bundles and the server's wheel, and checks what they hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 5_000_000;
const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.resolve('dist/release-check');
const TEST_CODE_PATTERN = /^\/(dev|e2e|src\/testing)\//;

function exportBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ];
  execFileSync('expo', ['export', ...exportArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com', EXPO_OFFLINE: '1' },
  });
}

function checkBundle(platform) {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);

  assert.ok(sources.includes('/src/App.tsx'), `the ${platform} source map lacks /src/App.tsx`);
  const testSources = sources.filter((source) => TEST_CODE_PATTERN.test(source));
  assert.deepEqual(testSources, [], `the ${platform} bundle holds ${testSources.join(', ')}`);
  assert.ok(size < MAX_BUNDLE_BYTES, `the ${platform} bundle has ${size} bytes`);
  const megabytes = (size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/`);
}

function checkWheel() {
  const runPoetry = (...args) => execFileSync('poetry', args, { cwd: 'server', encoding: 'utf8' });
  runPoetry('build', '--format', 'wheel', '--output', OUTPUT_DIRECTORY);
  const wheelName = readdirSync(OUTPUT_DIRECTORY).find((name) => name.endsWith('.whl'));
  const wheelPath = path.join(OUTPUT_DIRECTORY, wheelName);
  const listing = runPoetry('run', 'python', '-m', 'zipfile', '--list', wheelPath);
  const [, ...rows] = listing.trim().split('\n');
  const fileNames = rows.map((row) => row.split(' ')[0]);

  assert.ok(fileNames.includes('counterdesk/main.py'), `${wheelName} lacks counterdesk/main.py`);
  const devFileNames = fileNames.filter((name) => name.split('/').includes('dev'));
  assert.deepEqual(devFileNames, [], `${wheelName} holds ${devFileNames.join(', ')}`);
  console.log(`${wheelName}: ${fileNames.length} files, none from dev/`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
exportBundles();
PLATFORMS.forEach(checkBundle);
checkWheel();

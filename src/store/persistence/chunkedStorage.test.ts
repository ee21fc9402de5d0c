import AsyncStorage from '@react-native-async-storage/async-storage';

import { createChunkedStorage } from './chunkedStorage';

const LONG_VALUE = `a${'😀'.repeat(600_000)}`;

async function getStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value ?? '');
}

beforeEach(() => AsyncStorage.clear());

it('stores a 2.4 MB value in parts below 1 MB', async () => {
  await createChunkedStorage().setItem('key', LONG_VALUE);

  const byteCounts = (await getStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it('reads a long value back whole', async () => {
  await createChunkedStorage().setItem('key', LONG_VALUE);

  expect((await createChunkedStorage().getItem('key')) === LONG_VALUE).toBe(true);
});

it('splits no emoji, which the native side would store as replacement characters', async () => {
  await createChunkedStorage().setItem('key', LONG_VALUE);

  const brokenValues = (await getStoredValues()).filter((value) => /\p{Surrogate}/u.test(value));
  expect(brokenValues).toHaveLength(0);
});

it('leaves nothing of a long value that a short one replaces', async () => {
  await createChunkedStorage().setItem('key', LONG_VALUE);
  const storage = createChunkedStorage();
  await storage.getItem('key');

  await storage.setItem('key', 'short');

  expect((await getStoredValues()).join('')).toBe('short');
});

import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createUuid(): string {
  // Hermes has no global `crypto`, which a bare v4() needs.
  return v4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

// Android cannot read back a value above 2 MB. A UTF-16 code unit takes at most 3 bytes.
const MAX_CHUNK_LENGTH = 250_000;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}:${index}`;
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    const wouldSplitSurrogatePair = (value.codePointAt(end - 1) ?? 0) > 0xffff;
    if (wouldSplitSurrogatePair) end += 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Spreads a long value over several AsyncStorage keys. A key must be read before it is written. */
export function createChunkedStorage(): Storage {
  const chunkCounts = new Map<string, number>();

  async function getItem(key: string): Promise<string | null> {
    const chunks: string[] = [];
    for (;;) {
      const chunk = await AsyncStorage.getItem(getChunkKey(key, chunks.length));
      if (!chunk) break;
      chunks.push(chunk);
    }
    chunkCounts.set(key, chunks.length);
    return chunks.join('') || null;
  }

  function setItem(key: string, value: string): Promise<void> {
    const chunks = splitIntoChunks(value);
    const chunkCount = Math.max(chunks.length, chunkCounts.get(key) ?? 0);
    chunkCounts.set(key, chunkCount);
    // Leftover chunks are emptied in the same transaction.
    return AsyncStorage.multiSet(
      Array.from({ length: chunkCount }, (_, index): [string, string] => [
        getChunkKey(key, index),
        chunks[index] ?? '',
      ]),
    );
  }

  return { getItem, setItem, removeItem: (key: string) => setItem(key, '') };
}

export const MAX_STORE_NOTE_LENGTH = 2000;

interface NoteVersions {
  /** The note from which both edits started. */
  baseText: string;
  localText: string;
  remoteText: string;
}

/** Returns `localText`, followed by the lines that only `remoteText` has added or changed. */
export function mergeStoreNotes({ baseText, localText, remoteText }: NoteVersions): string {
  const knownLines = new Set([...baseText.split('\n'), ...localText.split('\n')]);
  const addedLines = remoteText.split('\n').filter((line) => !knownLines.has(line));
  return [localText, ...addedLines].join('\n').trim();
}

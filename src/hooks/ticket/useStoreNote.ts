import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { getErrorMessage, getProblem, useGetStoreQuery, useUpdateStoreMutation } from '@/api';
import { MAX_STORE_NOTE_LENGTH, mergeStoreNotes } from '@/services/storeCard/storeNote';
import { countCodePoints } from '@/utils/text';

type NoteEdit = {
  storeId: string;
  baseText: string;
  text: string;
  hasConflict?: boolean;
  error?: string;
};

const SAVE_ERROR = "Couldn't save the note. Try again.";
const LENGTH_ERROR = `Use ${MAX_STORE_NOTE_LENGTH.toLocaleString('en')} characters or fewer.`;

export function useStoreNote(ticketStoreId: string, isVisible: boolean) {
  const [edit, setEdit] = useState<NoteEdit | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  // A colleague may move the ticket to another store while its note is being edited.
  const storeId = edit?.storeId ?? ticketStoreId;
  const query = useGetStoreQuery(isVisible ? { storeId } : skipToken);
  const [updateStore] = useUpdateStoreMutation();
  const store = query.data?.id === storeId ? query.data : undefined;

  /** Resolves with the edit that remains open, or with null once the note is stored. */
  async function submitEdit({ baseText, text }: NoteEdit): Promise<NoteEdit | null> {
    const storeUpdate = { storeNote: text, expectedStoreNote: baseText };
    const { error } = await updateStore({ storeId, storeUpdate });
    const isConflict = getProblem(error)?.code === 'store_note_changed';
    if (error && !isConflict) {
      return { storeId, baseText, text, error: getErrorMessage(error, SAVE_ERROR) };
    }
    const { data: currentStore } = await query.refetch();
    if (!isConflict) return null;
    if (!currentStore) return { storeId, baseText, text, error: SAVE_ERROR };

    const remoteText = currentStore.storeNote;
    const mergedText = mergeStoreNotes({ baseText, localText: text, remoteText });
    return { storeId, baseText: remoteText, text: mergedText, hasConflict: true };
  }

  async function saveEdit(): Promise<void> {
    if (!edit) return;
    if (countCodePoints(edit.text.trim()) > MAX_STORE_NOTE_LENGTH) {
      setEdit({ ...edit, error: LENGTH_ERROR });
      return;
    }
    setIsSaving(true);
    setEdit(await submitEdit(edit));
    setIsSaving(false);
  }

  return {
    query,
    store,
    edit,
    isSaving,
    startEdit: () =>
      store && setEdit({ storeId, baseText: store.storeNote, text: store.storeNote }),
    setText: (text: string) => edit && setEdit({ ...edit, text, error: undefined }),
    cancelEdit: () => setEdit(null),
    saveEdit,
  };
}

import { useState } from 'react';

import {
  getErrorMessage,
  type SavedReply,
  type SavedReplyInput,
  useCreateSavedReplyMutation,
  useDeleteSavedReplyMutation,
  useUpdateSavedReplyMutation,
} from '@/api';
import { countCharacters, getLengthError } from '@/services/sending/rules';

const MAX_TITLE_LENGTH = 60;

type Values = Required<SavedReplyInput>;

function validateValues({ title, body }: Values) {
  const titleLength = countCharacters(title);
  let titleError = titleLength === 0 ? 'Give the reply a title.' : null;
  if (titleLength > MAX_TITLE_LENGTH) titleError = `Use up to ${MAX_TITLE_LENGTH} characters.`;
  const bodyError = countCharacters(body) === 0 ? 'Write the reply.' : getLengthError(body);
  return { title: titleError, body: bodyError };
}

/** Edits `reply`, or a new reply if it is undefined. Calls `onDone` after a save or a deletion. */
export function useSavedReplyForm(reply: SavedReply | undefined, onDone: () => void) {
  const initialValues: Values = {
    title: reply?.title ?? '',
    body: reply?.body ?? '',
    scope: reply?.scope ?? 'personal',
  };
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [requestError, setRequestError] = useState<string | null>(null);
  const [sendCreation, creation] = useCreateSavedReplyMutation();
  const [sendUpdate, update] = useUpdateSavedReplyMutation();
  const [sendDeletion, deletion] = useDeleteSavedReplyMutation();
  const errors = validateValues(values);

  async function finishRequest(request: Promise<{ error?: unknown }>, fallbackMessage: string) {
    setRequestError(null);
    const { error } = await request;
    if (error) setRequestError(getErrorMessage(error, fallbackMessage));
    else onDone();
  }

  async function saveReply(): Promise<void> {
    setIsSubmitted(true);
    if (errors.title || errors.body) return;
    const request = reply
      ? sendUpdate({ replyId: reply.id, savedReplyInput: values })
      : sendCreation({ savedReplyInput: values });
    await finishRequest(request, "Couldn't save the reply. Try again.");
  }

  async function deleteReply(): Promise<void> {
    if (!reply) return;
    const request = sendDeletion({ replyId: reply.id });
    await finishRequest(request, "Couldn't delete the reply. Try again.");
  }

  return {
    values,
    errors: isSubmitted ? errors : undefined,
    requestError,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    isSaving: creation.isLoading || update.isLoading,
    isSaved: creation.isSuccess || update.isSuccess,
    isDeleting: deletion.isLoading,
    changeValues: (changes: Partial<Values>) =>
      setValues((current) => ({ ...current, ...changes })),
    saveReply,
    deleteReply,
  };
}

export type SavedReplyForm = ReturnType<typeof useSavedReplyForm>;

import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api';
import { Button, Sheet, TextField } from '@/components/ui';
import { usePendingTask } from '@/hooks/usePendingTask';
import { MAX_VIEW_NAME_LENGTH } from '@/services/inbox/savedViews';
import { playErrorHaptic } from '@/utils/haptics';

interface ViewNameSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  initialName?: string;
  /** Closes the sheet on success. A rejection is shown under the field. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function ViewNameSheet({
  initialName = '',
  onSave,
  ...sheetProps
}: ViewNameSheetProps): ReactElement {
  const [editedName, setEditedName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const name = editedName ?? initialName;

  function setName(nextName: string | null): void {
    setEditedName(nextName);
    setErrorMessage(null);
  }

  const [isSaving, save] = usePendingTask(async () => {
    if (name.trim() === '') {
      setErrorMessage('Give the view a name.');
      return;
    }
    try {
      await onSave(name.trim());
    } catch (error) {
      playErrorHaptic();
      setErrorMessage(getErrorMessage(error, "Couldn't save the view. Try again."));
    }
  });

  return (
    <Sheet
      footer={<Button label="Save" isLoading={isSaving} style={{ flex: 1 }} onPress={save} />}
      onHidden={() => setName(null)}
      {...sheetProps}
    >
      <TextField
        label="Name"
        value={name}
        error={errorMessage}
        hint={`Up to ${MAX_VIEW_NAME_LENGTH} characters`}
        maxLength={MAX_VIEW_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

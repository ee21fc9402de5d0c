import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner, Button, FormSheet, TextField } from '@/components/ui';
import type { useStoreNote } from '@/hooks/ticket/useStoreNote';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

export function StoreNoteSheet({ note }: { note: ReturnType<typeof useStoreNote> }): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { edit, store } = note;
  const hasChanges = edit !== null && edit.text !== edit.baseText;

  return (
    <FormSheet
      isVisible={edit !== null}
      title="Store note"
      subtitle={store?.name}
      hasUnsavedChanges={hasChanges}
      footer={
        <Button
          label={isOnline ? 'Save' : 'Reconnect to save'}
          disabled={!isOnline || !hasChanges}
          isLoading={note.isSaving}
          style={{ flex: 1 }}
          onPress={note.saveEdit}
        />
      }
      onClose={note.cancelEdit}
    >
      {edit?.hasConflict && (
        <Banner
          icon={TriangleAlert}
          title="A colleague changed this note"
          description="Their new lines are below yours. Check the note, then save again."
        />
      )}
      <TextField
        label="Note for colleagues"
        hint="Requesters never see it."
        value={edit?.text ?? store?.storeNote}
        error={edit?.error}
        readOnly={note.isSaving}
        multiline
        autoFocus
        onChangeText={note.setText}
      />
    </FormSheet>
  );
}

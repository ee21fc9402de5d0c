import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';

import type { SavedReply } from '@/api';
import { Banner, Button, ConfirmSheet, FormSheet, OfflineBanner } from '@/components/ui';
import { useSavedReplyForm } from '@/hooks/savedReplies/useSavedReplyForm';
import { useNestedConfirmation } from '@/hooks/useNestedConfirmation';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { SavedReplyFields } from './SavedReplyFields';

interface SavedReplyEditorProps {
  /** Undefined creates a reply. */
  reply?: SavedReply;
  /** Called once the sheet has left the screen. */
  onClosed: () => void;
}

/** A sheet that opens on mounting. */
export function SavedReplyEditor({ reply, onClosed }: SavedReplyEditorProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const [isVisible, setIsVisible] = useState(true);
  const form = useSavedReplyForm(reply, () => setIsVisible(false));
  const deletion = useNestedConfirmation(() => void form.deleteReply());

  function renderNotice(): ReactElement | null {
    if (!isOnline) return <OfflineBanner title="Offline — reconnect to save" />;
    if (!form.requestError) return null;
    return <Banner icon={CircleAlert} tone="danger" title={form.requestError} />;
  }

  return (
    <FormSheet
      isVisible={isVisible}
      hasUnsavedChanges={form.isDirty}
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      toolbar={renderNotice()}
      footer={
        <>
          {reply && (
            <Button
              label="Delete"
              variant="dangerOutline"
              disabled={!isOnline}
              isLoading={form.isDeleting}
              style={{ flex: 1 }}
              onPress={deletion.open}
            />
          )}
          <Button
            label="Save"
            disabled={!isOnline}
            // A second tap while the sheet slides out would create the reply again.
            isLoading={form.isSaving || form.isSaved}
            style={{ flex: 2 }}
            onPress={() => void form.saveReply()}
          />
        </>
      }
      onClose={() => setIsVisible(false)}
      onHidden={onClosed}
    >
      <SavedReplyFields form={form} />
      <ConfirmSheet
        {...deletion.sheetProps}
        title="Delete this reply?"
        message={
          reply?.scope === 'team'
            ? "It will be removed for the whole team. This can't be undone."
            : "This can't be undone."
        }
        confirmLabel="Delete"
        isDestructive
      />
    </FormSheet>
  );
}

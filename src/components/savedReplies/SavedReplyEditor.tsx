import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useRef, useState } from 'react';

import type { SavedReply } from '@/api';
import { Banner, Button, ConfirmSheet, OfflineBanner, Sheet } from '@/components/ui';
import { useSavedReplyForm } from '@/hooks/useSavedReplyForm';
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
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);
  const confirmedActionRef = useRef<(() => void) | null>(null);
  const closeEditor = () => setIsVisible(false);
  const form = useSavedReplyForm(reply, closeEditor);

  // iOS cannot dismiss the editor while the question over it is still closing.
  const getQuestionProps = (action: () => void) => ({
    isDestructive: true,
    onClose: () => setQuestion(null),
    onConfirm: () => {
      confirmedActionRef.current = action;
      setQuestion(null);
    },
    onHidden: () => {
      confirmedActionRef.current?.();
      confirmedActionRef.current = null;
    },
  });

  let notice: ReactElement | undefined;
  if (form.requestError)
    notice = <Banner icon={CircleAlert} tone="danger" title={form.requestError} />;
  if (!isOnline) notice = <OfflineBanner title="Offline — reconnect to save changes" />;

  return (
    <Sheet
      isVisible={isVisible}
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      toolbar={notice}
      footer={
        <>
          {reply && (
            <Button
              label="Delete"
              variant="dangerOutline"
              disabled={!isOnline}
              isLoading={form.isDeleting}
              style={{ flex: 1 }}
              onPress={() => setQuestion('delete')}
            />
          )}
          <Button
            label="Save"
            disabled={!isOnline}
            isLoading={form.isSaving}
            style={{ flex: 2 }}
            onPress={() => isVisible && void form.saveReply()}
          />
        </>
      }
      onClose={() => (form.isDirty ? setQuestion('discard') : closeEditor())}
      onHidden={onClosed}
    >
      <SavedReplyFields form={form} />
      <ConfirmSheet
        isVisible={question === 'discard'}
        title="Discard your changes?"
        message="They haven't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        {...getQuestionProps(closeEditor)}
      />
      <ConfirmSheet
        isVisible={question === 'delete'}
        title="Delete this reply?"
        message={
          reply?.scope === 'team'
            ? "It will be removed for the whole team. This can't be undone."
            : "This can't be undone."
        }
        confirmLabel="Delete"
        {...getQuestionProps(() => void form.deleteReply())}
      />
    </Sheet>
  );
}

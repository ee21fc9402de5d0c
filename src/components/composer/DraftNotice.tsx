import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { InlineNotice } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getAttachmentError, getLengthError } from '@/services/sending/rules';
import { hasDraftContent, type LocalDraft } from '@/store/draftMerging';

interface DraftNoticeProps {
  draft: LocalDraft;
  isOnline: boolean;
  isWaitingForThread: boolean;
  onUndoAiDraft?: () => void;
}

/** Shows the highest-priority notice about the draft, if any applies. */
export function DraftNotice({
  draft,
  isOnline,
  isWaitingForThread,
  onUndoAiDraft,
}: DraftNoticeProps): ReactElement | null {
  const limitError = getLengthError(draft.body) ?? getAttachmentError(draft.attachments);
  // The notice's own text holds a count, and would be spoken again at each keystroke.
  useAnnouncement(limitError && 'This message is over a limit and cannot be sent.');
  if (limitError) return <InlineNotice icon={CircleAlert} color="danger" text={limitError} />;
  if (onUndoAiDraft) {
    const action = { label: 'Undo', onPress: onUndoAiDraft };
    return <InlineNotice icon={Sparkles} text="AI draft. Check it first." action={action} />;
  }
  if (draft.hasMergedText) {
    const text = 'Text from your other device was added.';
    return <InlineNotice icon={Smartphone} color="warning" text={text} />;
  }
  if (!hasDraftContent(draft)) return null;
  if (!isOnline)
    return <InlineNotice icon={WifiOff} text="Draft saved. Send it when you're online." />;
  if (isWaitingForThread) {
    return <InlineNotice icon={Info} text="You can send once the messages have loaded." />;
  }
  if (draft.body.trim() === '') {
    return <InlineNotice icon={Info} text="Add a few words to send with it." />;
  }
  return null;
}

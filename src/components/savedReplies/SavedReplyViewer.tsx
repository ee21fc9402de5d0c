import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import type { SavedReply } from '@/api';
import { AppText, Card, Sheet } from '@/components/ui';
import { SPACING } from '@/constants/theme';

interface SavedReplyViewerProps {
  reply: SavedReply;
  /** Called once the sheet has left the screen. */
  onClosed: () => void;
}

/** A sheet for a reply that the user cannot edit. It opens on mounting. */
export function SavedReplyViewer({ reply, onClosed }: SavedReplyViewerProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet
      isVisible={isVisible}
      icon={Users}
      title="Team reply"
      subtitle="Only leads can change it."
      onClose={() => setIsVisible(false)}
      onHidden={onClosed}
    >
      <Card style={{ gap: SPACING.sm, padding: SPACING.md }}>
        <AppText variant="rowTitle">{reply.title}</AppText>
        <AppText variant="input" selectable>
          {reply.body}
        </AppText>
      </Card>
    </Sheet>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { AppText, Button, Card, SectionLabel } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useUnsentMessages } from '@/hooks/composer/useUnsentMessages';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/slices/draftsSlice';
import { selectGroupReplyBody } from '@/store/slices/groupReplyDraftsSlice';
import { copyText } from '@/utils/clipboard';
import { joinTexts } from '@/utils/text';

/** Offers what the user wrote on a ticket that they can no longer open, if there is anything. */
export function UnsentTextCard({ ticketId }: { ticketId: string }): ReactElement | null {
  const unsentMessages = useUnsentMessages(ticketId);
  const draft = useAppSelector((state) => selectDraft(state, ticketId));
  const groupReplyBody = useAppSelector((state) => selectGroupReplyBody(state, ticketId));
  const text = joinTexts(
    ...unsentMessages.map(({ body }) => body),
    draft.body || draft.unlistedBody,
    groupReplyBody,
  );
  if (text === '') return null;

  return (
    <Card style={{ gap: SPACING.ms, margin: SPACING.md, padding: SPACING.md }}>
      <SectionLabel>Your unsent text</SectionLabel>
      <AppText numberOfLines={4}>{text}</AppText>
      <Button label="Copy text" icon={Copy} variant="tinted" onPress={() => void copyText(text)} />
    </Card>
  );
}

import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';

import { AppText, Button, Card, SectionLabel } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useUnsentMessages } from '@/hooks/useUnsentMessages';
import { joinTexts } from '@/store/draftMerging';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/slices/draftsSlice';
import { showToast } from '@/utils/toast';

/** Offers what the user wrote on a ticket that they can no longer open, if there is anything. */
export function UnsentTextCard({ ticketId }: { ticketId: string }): ReactElement | null {
  const unsentMessages = useUnsentMessages(ticketId);
  // The next sync empties the draft, because the server no longer lists it.
  const [draftBody] = useState(useAppSelector((state) => selectDraft(state, ticketId).body));
  const text = joinTexts(...unsentMessages.map(({ body }) => body), draftBody);
  if (text === '') return null;

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast('Copied', { tone: 'success' });
  }

  return (
    <Card style={{ gap: SPACING.ms, margin: SPACING.md, padding: SPACING.md }}>
      <SectionLabel>Your unsent text</SectionLabel>
      <AppText numberOfLines={4}>{text}</AppText>
      <Button label="Copy text" icon={Copy} variant="tinted" onPress={() => void copyText()} />
    </Card>
  );
}

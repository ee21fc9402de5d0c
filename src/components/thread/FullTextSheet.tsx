import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';

import { type Message, useGetMessageFullTextQuery } from '@/api';
import { Button, Sheet, SheetPlaceholder } from '@/components/ui';

import { MessageText } from './MessageText';

// A mail can hold megabytes of text, and laying it all out at once would block the UI thread.
const PAGE_LENGTH = 20_000;

interface FullTextSheetProps {
  message: Message;
  isVisible: boolean;
  onClose: () => void;
}

export function FullTextSheet({ message, isVisible, onClose }: FullTextSheetProps): ReactElement {
  const query = useGetMessageFullTextQuery(isVisible ? { messageId: message.id } : skipToken);
  const [visibleLength, setVisibleLength] = useState(PAGE_LENGTH);
  const text = query.data?.text;

  return (
    <Sheet
      isVisible={isVisible}
      title="Full message"
      subtitle={message.authorName ?? undefined}
      onClose={onClose}
    >
      {text === undefined ? (
        <SheetPlaceholder contentName="the full message" query={query} />
      ) : (
        <>
          <MessageText selectable text={text.slice(0, visibleLength)} />
          {text.length > visibleLength && (
            <Button
              label="Show more"
              variant="tinted"
              onPress={() => setVisibleLength(visibleLength + PAGE_LENGTH)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

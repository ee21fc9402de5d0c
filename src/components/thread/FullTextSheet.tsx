import type { ReactElement } from 'react';

import type { Message } from '@/api';
import { Button, Sheet, SheetPlaceholder } from '@/components/ui';
import { useFullText } from '@/hooks/thread/useFullText';

import { MessageText } from './MessageText';

interface FullTextSheetProps {
  message: Message;
  isVisible: boolean;
  onClose: () => void;
}

export function FullTextSheet({ message, isVisible, onClose }: FullTextSheetProps): ReactElement {
  const { query, visibleText, hasNextPage, showNextPage } = useFullText(message.id, isVisible);

  return (
    <Sheet
      isVisible={isVisible}
      title="Full message"
      subtitle={message.authorName ?? undefined}
      onClose={onClose}
    >
      {visibleText === undefined ? (
        <SheetPlaceholder contentName="the full message" query={query} />
      ) : (
        <>
          <MessageText selectable text={visibleText} />
          {hasNextPage && <Button label="Show more" variant="tinted" onPress={showNextPage} />}
        </>
      )}
    </Sheet>
  );
}

import type { ReactElement } from 'react';

import { UnsentMessageActions } from '@/components/composer/UnsentMessageActions';
import { retryUnsentMessage } from '@/services/sending/submitMessage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import type { UnsentMessage } from '@/store/slices/unsentMessagesSlice';

import { MessageAttachments } from './MessageAttachments';
import { MessageBubble } from './MessageBubble';

export function UnsentMessageBubble({ message }: { message: UnsentMessage }): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const isFailed = message.state === 'failed';

  return (
    <MessageBubble
      message={{
        ...message,
        authorType: 'staff',
        authorId: user?.id ?? null,
        authorName: user?.name ?? null,
      }}
      isFailed={isFailed}
      onPress={isFailed ? () => dispatch(retryUnsentMessage(message.clientMessageId)) : undefined}
      attachments={<MessageAttachments attachments={message.attachments} />}
      footer={<UnsentMessageActions message={message} />}
    />
  );
}

import type { ReactElement } from 'react';

import type { Message } from '@/api';
import { useDeliveryRetry } from '@/hooks/thread/useDeliveryRetry';

import { DeliveryLabel } from './DeliveryLabel';
import { MailActions } from './MailActions';
import { MessageAttachments } from './MessageAttachments';
import { MessageBubble } from './MessageBubble';

export function StoredMessage({ message }: { message: Message }): ReactElement {
  const { retryDelivery, isRetrying } = useDeliveryRetry(message.id);
  const deliveryState = isRetrying ? 'sending' : message.deliveryState;
  const isFailed = deliveryState === 'failed';

  return (
    <MessageBubble
      message={message}
      isFailed={isFailed}
      onPress={isFailed ? retryDelivery : undefined}
      attachments={<MessageAttachments attachments={message.attachments} />}
      footer={
        deliveryState ? (
          <DeliveryLabel
            state={deliveryState}
            reason={message.deliveryError}
            onRetry={retryDelivery}
          />
        ) : (
          <MailActions message={message} />
        )
      }
    />
  );
}

import { getErrorMessage, useRetryMessageMutation } from '@/api';
import { showToast } from '@/utils/toast';

/** Queues a stored reply again after its delivery failed. */
export function useDeliveryRetry(messageId: string) {
  const [retryMessage, { isLoading }] = useRetryMessageMutation();

  async function retryDelivery(): Promise<void> {
    const { error } = await retryMessage({ messageId });
    if (error) {
      const message = getErrorMessage(error, "Couldn't retry. Check your connection.");
      showToast(message, { tone: 'error' });
    }
  }

  return { retryDelivery, isRetrying: isLoading };
}

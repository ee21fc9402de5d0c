import { useState } from 'react';

import { type AlertOutcome, useSendTestAlertMutation } from '@/api';
import { usePendingTask } from '@/hooks/usePendingTask';
import { registerDevice } from '@/services/notifications/notificationThunks';
import { useAppDispatch } from '@/store/hooks';

export type TestAlertOutcome = AlertOutcome | 'request_failed';

export function useTestAlert() {
  const dispatch = useAppDispatch();
  const [requestTestAlert] = useSendTestAlertMutation();
  const [outcome, setOutcome] = useState<TestAlertOutcome | null>(null);

  const [isSending, sendTestAlert] = usePendingTask(async () => {
    setOutcome(null);
    // The server drops a token that the platform has refused.
    await dispatch(registerDevice());
    const { data } = await requestTestAlert();
    setOutcome(data?.outcome ?? 'request_failed');
  });

  return { isSending, outcome, sendTestAlert };
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';

import { Banner } from '@/components/ui';
import { useAiAvailability } from '@/hooks/composer/useAiAvailability';
import type { AiMode, AiRequest } from '@/hooks/composer/useAiDraft';
import type { DraftContent } from '@/store/draftMerging';

interface AiErrorBannerProps {
  request: AiRequest;
  draft: DraftContent;
  onRetry: (mode: AiMode) => void;
  onDismiss: () => void;
}

/** Stays until the user carries on without the AI, by editing or sending the draft. */
export function AiErrorBanner({
  request,
  draft,
  onRetry,
  onDismiss,
}: AiErrorBannerProps): ReactElement {
  const { canRequest } = useAiAvailability(draft);
  const hasDraftChanged = draft.body !== request.source.body;

  useEffect(() => {
    if (hasDraftChanged) onDismiss();
  }, [hasDraftChanged, onDismiss]);

  // A failure with a stated cause, such as the hourly limit, would only repeat.
  const canRetry = canRequest[request.mode] && !request.errorDescription;
  const retryAction = { label: 'Retry', onPress: () => onRetry(request.mode) };
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title="Couldn't generate a draft"
      description={request.errorDescription}
      action={canRetry ? retryAction : undefined}
    />
  );
}

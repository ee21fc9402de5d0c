import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  description?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  description = 'The server had a problem.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      description={description}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

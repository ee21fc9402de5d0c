import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

interface TicketListFooterProps {
  isLoading: boolean;
  onLoad: () => void;
}

/** Scrolling loads the next page. The button serves a retry, and screen readers. */
export function TicketListFooter({ isLoading, onLoad }: TicketListFooterProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Button
      label={isOnline ? 'Load more' : 'More tickets load once you are online'}
      variant="text"
      size="compact"
      isLoading={isLoading}
      disabled={!isOnline}
      style={{ marginVertical: SPACING.sm }}
      onPress={onLoad}
    />
  );
}

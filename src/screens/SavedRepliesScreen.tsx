import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';

export function SavedRepliesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Saved Replies" />
    </Screen>
  );
}

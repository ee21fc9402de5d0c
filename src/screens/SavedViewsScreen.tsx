import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';

export function SavedViewsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Saved Views" />
    </Screen>
  );
}

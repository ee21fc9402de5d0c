import { isAnyOf } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import type { AppStore } from './createAppStore';
import { addAppListener } from './hooks';
import { isCacheWipe } from './persistence/persistSlice';
import { appStateChanged } from './slices/connectionSlice';
import { isSubmission } from './slices/unsentMessagesSlice';

/** Loads the persisted slices into `store`, and saves them from then on. */
export function restoreStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
    // Writes wait on a timer, which stops in the background. A wipe must not wait for it, nor
    // a message's id, which makes a retry after a crash idempotent.
    store.dispatch(
      addAppListener({
        matcher: isAnyOf(appStateChanged, isCacheWipe, isSubmission),
        effect: () => persistor.flush(),
      }),
    );
  });
}

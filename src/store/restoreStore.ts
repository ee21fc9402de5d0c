import { isAnyOf } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import type { AppStore } from './createAppStore';
import { addAppListener } from './hooks';
import { isCacheWipe } from './persistence/persistSlice';
import { appStateChanged } from './slices/connectionSlice';

/** Loads the persisted slices into `store`, and saves them from then on. */
export function restoreStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
    // Timers stop in the background, and a wipe must not wait for the next write.
    store.dispatch(
      addAppListener({
        matcher: isAnyOf(appStateChanged, isCacheWipe),
        effect: () => persistor.flush(),
      }),
    );
  });
}

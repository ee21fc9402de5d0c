import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { api } from '@/api';
import { createAuthorizedClient, createPublicClient } from '@/api/client';
import type { Adapters } from '@/services/adapters';
import { endSession } from '@/services/session/signOut';
import { TokenManager } from '@/services/session/tokenManager';

import { addListeners } from './listeners';
import { createRootReducer } from './rootReducer';
import { selectHasSession } from './slices/sessionSlice';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export function createAppStore(adapters: Adapters) {
  const publicClient = createPublicClient(adapters.apiUrl);
  const tokenManager = new TokenManager(adapters.tokenStorage, publicClient, endRejectedSession);
  const httpClient = createAuthorizedClient(adapters.apiUrl, tokenManager);
  const extra: ThunkExtra = { ...adapters, httpClient, publicClient, tokenManager };

  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({
    extra,
  });
  addListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole ticket cache on every action, keystrokes included.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });

  function endRejectedSession(): void {
    if (selectHasSession(store.getState())) void store.dispatch(endSession('expired'));
  }

  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;

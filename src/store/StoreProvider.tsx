import { clearAllListeners } from '@reduxjs/toolkit';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import type { Adapters } from '@/services/adapters';
import { startConnectivity } from '@/services/connectivity/startConnectivity';
import { startNotifications } from '@/services/notifications/startNotifications';
import { startRealtime } from '@/services/realtime/startRealtime';
import { startSession } from '@/services/session/startSession';

import { type AppStore, createAppStore } from './createAppStore';
import { restoreStore } from './restoreStore';

type StoreProviderProps = { adapters: Adapters; children: ReactNode };

/** Renders `children` once the persisted state is restored and the services are running. */
export function StoreProvider({ adapters, children }: StoreProviderProps): ReactElement | null {
  const [readyStore, setReadyStore] = useState<AppStore>();

  useEffect(() => {
    const store = createAppStore(adapters);
    const startup = restoreStore(store).then((persistor) => {
      const stopFunctions = [
        store.dispatch(startConnectivity()),
        store.dispatch(startSession()),
        store.dispatch(startRealtime()),
        store.dispatch(startNotifications()),
        persistor.pause,
        () => store.dispatch(clearAllListeners()),
      ];
      setReadyStore(store);
      return stopFunctions;
    });
    return () => {
      void startup.then((stopFunctions) => stopFunctions.forEach((stop) => stop()));
    };
  }, [adapters]);

  return readyStore ? <Provider store={readyStore}>{children}</Provider> : null;
}

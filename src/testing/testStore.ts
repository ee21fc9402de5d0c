import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearAllListeners } from '@reduxjs/toolkit';

import { api, type Me, type SocketEvent, type Ticket } from '@/api';
import type { Adapters } from '@/services/adapters';
import { socketEventReceived } from '@/store/actions';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { restoreStore } from '@/store/restoreStore';
import { onlineStatusChanged } from '@/store/slices/connectionSlice';
import { signedIn } from '@/store/slices/sessionSlice';

import { buildUser } from './factories';
import { fakeServer } from './fakeServer';
import { createSignedInTokenStorage, createTestAdapters } from './testAdapters';

export type TestStoreOptions = {
  /** Null starts signed out. */
  user?: Me | null;
  tickets?: Ticket[];
  adapters?: Partial<Adapters>;
};

const openStores = new Set<AppStore>();

export function receiveEvent(store: AppStore, event: SocketEvent) {
  store.dispatch(socketEventReceived(event));
}

export function setOnline(store: AppStore, isOnline: boolean) {
  fakeServer.setReachable(isOnline);
  store.dispatch(onlineStatusChanged({ isOnline }));
}

/** Creates a store with every listener, but with no socket and no persistence. */
export function createTestStore(options: TestStoreOptions = {}): AppStore {
  const { user = buildUser(), tickets = [], adapters } = options;
  const signedInAdapters = user && { tokenStorage: createSignedInTokenStorage(user.id) };
  const store = createAppStore(createTestAdapters({ ...signedInAdapters, ...adapters }));
  openStores.add(store);
  if (user) {
    if (options.user) fakeServer.respond('GET /me', user);
    store.dispatch(signedIn(user));
  }
  tickets.forEach((ticket) => receiveEvent(store, { type: 'ticket.created', ticket }));
  return store;
}

/** Cancels the listeners and requests of `store`, as the end of the app's process would. */
function closeTestStore(store: AppStore) {
  store.dispatch(clearAllListeners());
  store.dispatch(api.util.resetApiState());
  openStores.delete(store);
}

/** Creates a store from AsyncStorage. To restart the app, await `quit()` and launch another. */
export async function launchTestStore(options: TestStoreOptions = {}) {
  const store = createTestStore(options);
  const persistor = await restoreStore(store);
  async function quit() {
    await persistor.flush();
    persistor.pause();
    closeTestStore(store);
  }
  return { store, persistor, quit };
}

beforeEach(() => AsyncStorage.clear());
afterEach(() => openStores.forEach(closeTestStore));

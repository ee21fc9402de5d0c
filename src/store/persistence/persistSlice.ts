import { isAnyOf, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

import { sessionEnded, unsyncedTextDiscarded } from '../actions';
import { createChunkedStorage } from './chunkedStorage';

/** Raising it discards every cached slice, so raise it when the shape of one changes. */
const CACHE_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 100;

type PersistOptions<State> = Partial<PersistConfig<State>>;
type NamedSlice<State> = { name: string; reducer: Reducer<State> };

export const isCacheWipe = isAnyOf(sessionEnded, unsyncedTextDiscarded);

/** Returns a slice that goes back to its initial state on each action that `shouldReset` matches. */
export function resetSliceOn<State>(
  shouldReset: (action: UnknownAction) => boolean,
  { name, reducer }: NamedSlice<State>,
): NamedSlice<State> {
  return {
    name,
    reducer: (state, action) => reducer(shouldReset(action) ? undefined : state, action),
  };
}

/**
 * Stores a slice under its own key, so that one corrupt value costs no other.
 * A change to the slice's shape needs a higher `version` and a `migrate` function in `options`.
 */
export function persistSlice<State>(slice: NamedSlice<State>, options: PersistOptions<State> = {}) {
  const config: PersistConfig<State> = {
    key: slice.name,
    version: 1,
    storage: createChunkedStorage(),
    // After a timeout, redux-persist would overwrite the unread value with the initial state.
    timeout: 0,
    ...options,
  };
  return persistReducer(config, slice.reducer);
}

/** Stores a slice that the server can send again, and wipes it when the session ends. */
export function persistCache<State>(slice: NamedSlice<State>, options: PersistOptions<State> = {}) {
  return persistSlice(resetSliceOn(isCacheWipe, slice), {
    version: CACHE_VERSION,
    migrate: async (state) => (state?._persist.version === CACHE_VERSION ? state : undefined),
    throttle: CACHE_WRITE_INTERVAL_MS,
    ...options,
  });
}

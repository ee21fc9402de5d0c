import type {
  Action,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Adapters } from '@/services/adapters';
import type { TokenManager } from '@/services/session/tokenManager';

import type { createRootReducer } from './rootReducer';

export type ThunkExtra = Adapters & {
  httpClient: AxiosInstance;
  publicClient: AxiosInstance;
  tokenManager: TokenManager;
};

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
/** The first signature is the listener middleware's answer to `addAppListener`. */
export type AppDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  extra: ThunkExtra,
) => Result;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

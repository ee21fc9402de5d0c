import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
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
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

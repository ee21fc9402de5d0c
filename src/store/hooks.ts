import { addListener } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore } from './createAppStore';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Dispatching the returned action adds the listener and returns its unsubscribe function. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, ThunkExtra>();

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SocketStatus = 'connecting' | 'open' | 'closed';

type ConnectionState = {
  /** False when the phone has no network, and also when the server does not answer. */
  isOnline: boolean;
  isForeground: boolean;
  socketStatus: SocketStatus;
};

const initialState: ConnectionState = {
  isOnline: true,
  isForeground: true,
  socketStatus: 'closed',
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    onlineStatusChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = action.payload.isOnline;
    },
    appStateChanged(state, action: PayloadAction<{ isForeground: boolean }>) {
      state.isForeground = action.payload.isForeground;
    },
    socketStatusChanged(state, action: PayloadAction<SocketStatus>) {
      state.socketStatus = action.payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectIsActive: (state) => state.isOnline && state.isForeground,
    selectSocketStatus: (state) => state.socketStatus,
  },
});

export const { appStateChanged, onlineStatusChanged, socketStatusChanged } =
  connectionSlice.actions;
export const { selectIsActive, selectIsForeground, selectIsOnline, selectSocketStatus } =
  connectionSlice.selectors;

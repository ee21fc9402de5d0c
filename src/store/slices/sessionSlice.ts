import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Me } from '@/api';

import { sessionEnded, type SessionEndReason } from '../actions';

export type SignInNotice = Exclude<SessionEndReason, 'signed_out'> | 'failed';

type SessionState = {
  user: Me | null;
  /** True from the browser's redirect until the server has accepted or refused the account. */
  isVerifying: boolean;
  notice: SignInNotice | null;
};

const initialState: SessionState = { user: null, isVerifying: false, notice: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInStarted(state) {
      state.notice = null;
    },
    signInFailed(state) {
      state.notice ??= 'failed';
    },
    verificationStarted(state) {
      state.isVerifying = true;
    },
    verificationFinished(state) {
      state.isVerifying = false;
    },
    signedIn: (_state, action: PayloadAction<Me>) => ({ ...initialState, user: action.payload }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, (_state, { payload: reason }) => ({
        ...initialState,
        notice: reason === 'signed_out' ? null : reason,
      }))
      .addMatcher(api.endpoints.getMe.matchFulfilled, (state, { payload: user }) => {
        if (state.user) state.user = user;
      });
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null,
    selectIsVerifyingSignIn: (state) => state.isVerifying,
    selectHasSession: (state) => state.user !== null || state.isVerifying,
    selectSignInNotice: (state) => state.notice,
  },
});

export const { signedIn, signInFailed, signInStarted, verificationFinished, verificationStarted } =
  sessionSlice.actions;
export const {
  selectCurrentUser,
  selectHasSession,
  selectIsSignedIn,
  selectIsVerifyingSignIn,
  selectSignInNotice,
} = sessionSlice.selectors;

import { api, isRetryableError } from '@/api';
import { type AuthorizationRequest, buildAuthorizationUrl, exchangeCode } from '@/api/oauth';
import { sessionStarted, unsyncedTextDiscarded } from '@/store/actions';
import {
  selectIsSignedIn,
  selectIsVerifyingSignIn,
  signedIn,
  signInFailed,
  signInStarted,
  verificationFinished,
  verificationStarted,
} from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/types';

import { computeCodeChallenge, generateRandomHex } from './pkce';
import { readSecret, removeSecret, writeSecret } from './secrets';

export const startSignIn =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { apiUrl, browserSignIn, tokenStorage }) => {
    dispatch(signInStarted());
    try {
      const request: AuthorizationRequest = {
        state: generateRandomHex(),
        codeVerifier: generateRandomHex(),
        redirectUri: browserSignIn.getRedirectUri(),
      };
      await writeSecret(tokenStorage, 'authorizationRequest', request);
      const codeChallenge = await computeCodeChallenge(request.codeVerifier);
      const url = buildAuthorizationUrl(apiUrl, request, codeChallenge);
      const redirectUrl = await browserSignIn.openAuthorizationPage(url, request.redirectUri);
      if (redirectUrl) await dispatch(finishSignIn(redirectUrl));
    } catch {
      dispatch(signInFailed());
    }
  };

/** The browser's result, a Linking event and the launch URL can each deliver the same redirect. */
export const finishSignIn =
  (redirectUrl: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { publicClient, tokenManager, tokenStorage }) => {
    const { searchParams } = new URL(redirectUrl);
    if (!searchParams.has('state')) return;
    if (selectIsSignedIn(getState()) || selectIsVerifyingSignIn(getState())) return;

    dispatch(verificationStarted());
    try {
      const request = await readSecret(tokenStorage, 'authorizationRequest');
      if (!request) return;
      const code = searchParams.get('code');
      if (!code || searchParams.get('state') !== request.state) {
        dispatch(signInFailed());
        return;
      }
      await removeSecret(tokenStorage, 'authorizationRequest');
      await tokenManager.saveTokens(await exchangeCode(publicClient, code, request));
      await dispatch(openSession());
    } catch {
      dispatch(signInFailed());
    } finally {
      dispatch(verificationFinished());
    }
  };

/** Signs in with the stored tokens, if any, when the stored profile is lost or never arrived. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tokenManager }) => {
    const tokens = await tokenManager.loadTokens();
    if (!tokens || selectIsSignedIn(getState()) || selectIsVerifyingSignIn(getState())) return;

    dispatch(verificationStarted());
    try {
      await dispatch(openSession());
    } finally {
      dispatch(verificationFinished());
    }
  };

const openSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { tokenStorage }) => {
    const { data: user, error } = await dispatch(
      api.endpoints.getMe.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    if (error || !user) {
      // A refused account gets its own notice from the session listeners.
      if (isRetryableError(error)) dispatch(signInFailed());
      return;
    }
    if ((await readSecret(tokenStorage, 'dataOwnerId')) !== user.id) {
      dispatch(unsyncedTextDiscarded());
      await writeSecret(tokenStorage, 'dataOwnerId', user.id);
    }
    dispatch(signedIn(user));
    dispatch(sessionStarted());
  };

import { createHash } from 'node:crypto';

import type { Adapters } from '@/services/adapters';
import { selectIsSignedIn, selectSignInNotice } from '@/store/slices/sessionSlice';
import { createTestAdapters, createTestStore, fakeServer } from '@/testing';

import { finishSignIn, startSignIn } from './signIn';

const REDIRECT_URI = 'com.counterdesk.staff://auth/callback';

/** Starts a sign-in whose browser closes without a result, as Android's can after a good login. */
async function startDismissedSignIn(adapters: Adapters = createTestAdapters()) {
  const openPage = jest.spyOn(adapters.browserSignIn, 'openAuthorizationPage');
  const store = createTestStore({ user: null, adapters });
  await store.dispatch(startSignIn());
  const { searchParams } = new URL(openPage.mock.calls[0]![0]);
  const redirectUrl = `${REDIRECT_URI}?code=test-code&state=${searchParams.get('state')}`;
  return { store, searchParams, redirectUrl };
}

it('proves the code with the verifier of its S256 challenge', async () => {
  const { store, searchParams, redirectUrl } = await startDismissedSignIn();

  await store.dispatch(finishSignIn(redirectUrl));

  const { code_verifier: codeVerifier } = fakeServer.getRequests('POST /auth/token')[0]!.body;
  expect(searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

it('finishes from the launch URL after the process has ended', async () => {
  const adapters = createTestAdapters();
  const { redirectUrl } = await startDismissedSignIn(adapters);
  const relaunchedStore = createTestStore({ user: null, adapters });

  await relaunchedStore.dispatch(finishSignIn(redirectUrl));

  expect(selectIsSignedIn(relaunchedStore.getState())).toBe(true);
});

it('exchanges the code once when the redirect arrives three times', async () => {
  const { store, redirectUrl } = await startDismissedSignIn();

  await Promise.all([1, 2].map(() => store.dispatch(finishSignIn(redirectUrl))));
  await store.dispatch(finishSignIn(redirectUrl));

  expect(fakeServer.getRequests('POST /auth/token')).toHaveLength(1);
});

it('refuses a redirect with another state', async () => {
  const { store } = await startDismissedSignIn();

  await store.dispatch(finishSignIn(`${REDIRECT_URI}?code=test-code&state=other`));

  expect(fakeServer.getRequests('POST /auth/token')).toEqual([]);
  expect(selectSignInNotice(store.getState())).toBe('failed');
});

it('shows no notice when the user closes the browser', async () => {
  const { store } = await startDismissedSignIn();

  expect(selectSignInNotice(store.getState())).toBeNull();
});

import { act, screen, userEvent } from '@testing-library/react-native';

import type { BrowserSignIn } from '@/services/adapters/browserSignIn';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import { createTestAdapters, fakeServer, renderWithStore, setOnline } from '@/testing';

import { SignInScreen } from './SignInScreen';

jest.useFakeTimers();

const approvingBrowser: BrowserSignIn = {
  ...createTestAdapters().browserSignIn,
  openAuthorizationPage: async (url, redirectUri) =>
    `${redirectUri}?code=test-code&state=${new URL(url).searchParams.get('state')}`,
};

const renderSignIn = () =>
  renderWithStore(<SignInScreen />, { user: null, adapters: { browserSignIn: approvingBrowser } });
const getSignInButton = () => screen.getByRole('button', { name: 'Sign in' });

it("signs in with the browser's result", async () => {
  const { store } = await renderSignIn();

  await userEvent.press(getSignInButton());

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

it('says "No connection" and disables the button while offline', async () => {
  const { store } = await renderSignIn();

  await act(async () => setOnline(store, false));

  expect(screen.getByText('No connection')).toBeVisible();
  expect(getSignInButton()).toBeDisabled();
});

it('says "Staff account required" and revokes the session of any other account', async () => {
  fakeServer.failNextRequest('GET /me', 403, 'staff_account_required');
  await renderSignIn();

  await userEvent.press(getSignInButton());

  expect(await screen.findByText('Staff account required')).toBeVisible();
  expect(fakeServer.getRequests('POST /auth/revoke')).toHaveLength(1);
});

it('offers another try when the code exchange fails', async () => {
  fakeServer.failNextRequest('POST /auth/token', 503);
  await renderSignIn();

  await userEvent.press(getSignInButton());

  expect(await screen.findByText("Couldn't sign in")).toBeVisible();
  expect(getSignInButton()).toBeEnabled();
});

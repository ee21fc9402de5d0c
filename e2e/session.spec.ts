import type { Page } from '@playwright/test';

import { expect, test } from './support';

const SUBJECT = 'Receipt printer is offline';

const getSignInButton = (page: Page) => page.getByRole('button', { name: 'Sign in' });
const getStoredText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
}

test('acceptance check 2: a non-staff account is returned to Sign-in', async ({
  app,
  backend,
  page,
}) => {
  const login = await backend.createNonStaffAccount();
  await app.launch();

  await app.signIn(login);

  await expect(page.getByText('Staff account required')).toBeVisible();
  await expect(getSignInButton(page)).toBeEnabled();
});

test('Sign-in is disabled while offline, and recovers by itself', async ({ app, page }) => {
  await app.launch();
  await expect(getSignInButton(page)).toBeEnabled();

  await app.goOffline();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(getSignInButton(page)).toBeDisabled();

  await app.goOnline();
  await expect(getSignInButton(page)).toBeEnabled();
});

test('an expired access token is refreshed silently', async ({ app, agent, page, store }) => {
  await app.launchSignedIn(agent);
  await app.close();
  await page.evaluate(() => {
    const key = 'counterdesk.dev.keychain.tokens';
    const tokens = JSON.parse(localStorage.getItem(key)!);
    localStorage.setItem(key, JSON.stringify({ ...tokens, accessToken: 'expired' }));
  });
  await store.postRequest({ subject: SUBJECT });

  await app.launch();

  await expect(page.getByText(SUBJECT)).toBeVisible();
  await app.waitUntilLive();
});

test('signing out wipes the tickets and the tokens', async ({ app, agent, page, store }) => {
  await store.postRequest({ subject: SUBJECT });
  await app.launchSignedIn(agent);
  await expect.poll(() => getStoredText(page)).toContain(SUBJECT);

  await signOut(page);

  await expect(getSignInButton(page)).toBeVisible();
  expect(await getStoredText(page)).not.toContain(SUBJECT);
  expect(await getStoredText(page)).not.toContain('refreshToken');
});

test('an offline sign-out is revoked when the network returns', async ({ app, agent, page }) => {
  await app.launchSignedIn(agent);
  await app.goOffline();
  await signOut(page);
  await expect(page.getByText('No connection')).toBeVisible();

  const revocation = page.waitForResponse('**/auth/revoke');
  await app.goOnline();

  expect((await revocation).ok()).toBe(true);
});

test('deactivation signs an open app out', async ({ app, agent, backend, page, store }) => {
  await store.postRequest({ subject: SUBJECT });
  await app.launchSignedIn(agent);
  await expect.poll(() => getStoredText(page)).toContain(SUBJECT);

  await backend.runCli('staff', 'deactivate', agent.email);

  await expect(page.getByText('Account deactivated')).toBeVisible();
  expect(await getStoredText(page)).not.toContain(SUBJECT);
});

test("revoked access removes a store's tickets from an open app", async ({
  app,
  agent,
  backend,
  page,
  store,
}) => {
  await store.postRequest({ subject: SUBJECT });
  await app.launchSignedIn(agent);
  await expect.poll(() => getStoredText(page)).toContain(SUBJECT);

  await backend.runCli('staff', 'revoke', agent.email, '--store', store.id);

  await expect(page.getByText(SUBJECT)).toBeHidden();
  await expect.poll(() => getStoredText(page)).not.toContain(SUBJECT);
});

import type { Page } from '@playwright/test';

import { type AppDriver, expect, test, type TestStaff } from './support';

const SUBJECT = 'Receipt printer is offline';

const getTicketNumber = (page: Page) => page.getByText('#1', { exact: true });

async function launchAndRegister(app: AppDriver, agent: TestStaff) {
  // The launch has its own, longer timeout.
  const registration = app.page.waitForResponse('**/me/device', { timeout: 0 });
  await Promise.all([registration, app.launchSignedIn(agent)]);
}

test('acceptance check 3: a push arrives in the background, and its tap opens the ticket', async ({
  app,
  agent,
  backend,
  page,
  store,
}) => {
  await launchAndRegister(app, agent);
  await app.moveToBackground();

  await store.postRequest({ subject: SUBJECT, body: 'It shows a red light.' });
  const push = await backend.waitForPush();
  await backend.tapPush(push);
  await app.moveToForeground();

  expect(push.title).toBe(`[Store A] #1: ${SUBJECT}`);
  await expect(getTicketNumber(page)).toBeVisible();
  await expect(page.getByText('It shows a red light.').filter({ visible: true })).toBeVisible();
});

test('a tap launches the app at the ticket, and Back leads to the Inbox', async ({
  app,
  agent,
  backend,
  page,
  store,
}) => {
  await launchAndRegister(app, agent);
  await app.close();
  await store.postRequest({ subject: SUBJECT });

  await backend.tapPush(await backend.waitForPush());
  await app.launch();

  await expect(getTicketNumber(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a tap while signed out opens the ticket after Sign-in', async ({
  app,
  agent,
  backend,
  page,
  store,
}) => {
  await launchAndRegister(app, agent);
  await store.postRequest({ subject: SUBJECT });
  const push = await backend.waitForPush();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await backend.tapPush(push);
  await app.signIn(agent);

  await expect(getTicketNumber(page)).toBeVisible();
});

test('the app says why before it asks for permission', async ({ app, agent, page }) => {
  await app.setNotificationPermission('undetermined');
  await app.launchSignedIn(agent);
  const prompt = page.getByRole('dialog', { name: 'Never miss a request' });

  await prompt.getByRole('button', { name: 'Turn on' }).click();

  await expect(prompt).toBeHidden();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: 'New tickets' })).toBeVisible();
  await expect(page.getByText('Notifications are off on this phone.')).toBeHidden();
});

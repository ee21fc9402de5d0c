import type { Page } from '@playwright/test';

import { type AppDriver, expect, test, type TestStaff } from './support';

test.use({ timezoneId: 'Pacific/Auckland' });

const getPrefs = (agent: TestStaff) => agent.request<object>('GET', '/me/notification-prefs');

async function openSettings(app: AppDriver, agent: TestStaff) {
  await app.launchSignedIn(agent);
  await app.page.getByRole('tab', { name: 'Settings' }).click();
}

async function pickQuietStart(page: Page, time: string) {
  await page.getByRole('button', { name: 'Quiet hours start' }).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

test('Settings shows the profile and the stores', async ({ app, lead, page }) => {
  await openSettings(app, lead);

  await expect(page.getByText('Team lead · supports 1 store')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Your stores' })).toHaveText('Store A');
});

test('toggles pressed in quick succession are all saved', async ({ app, agent, page }) => {
  await openSettings(app, agent);

  for (const name of ['New tickets', 'Replies on my tickets', 'Assignments to me']) {
    await page.getByRole('switch', { name }).click();
  }

  await expect
    .poll(() => getPrefs(agent))
    .toMatchObject({ newTickets: false, repliesMine: false, assignments: false });
});

test("quiet hours are saved with the phone's time zone", async ({ app, agent, page }) => {
  await openSettings(app, agent);

  await page.getByRole('switch', { name: 'Pause alerts' }).click();
  await pickQuietStart(page, '21:30');

  await expect
    .poll(() => getPrefs(agent))
    .toMatchObject({ quietStart: '21:30', quietEnd: '07:00', timeZone: 'Pacific/Auckland' });
});

test('quiet hours that start and end together are refused', async ({ app, agent, page }) => {
  await openSettings(app, agent);

  await page.getByRole('switch', { name: 'Pause alerts' }).click();
  await pickQuietStart(page, '07:00');

  await expect(page.getByText("Quiet hours can't start and end at the same time.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Quiet hours start, 10:00 PM' })).toBeVisible();
});

test('a test alert reaches the phone', async ({ app, agent, backend, page }) => {
  await openSettings(app, agent);

  await page.getByRole('button', { name: 'Send a test alert' }).click();

  await expect(page.getByText('Test alert sent')).toBeVisible();
  expect((await backend.waitForPush()).userId).toBe(agent.id);
});

test('the blocked banner goes once permission is granted', async ({ app, agent, page }) => {
  await app.setNotificationPermission('denied');
  await openSettings(app, agent);

  await page.getByRole('button', { name: 'Open settings' }).click();
  await app.moveToBackground();
  await app.moveToForeground();

  await expect(page.getByText('Notifications are blocked on this phone.')).toBeHidden();
});

test('the appearance survives a restart', async ({ app, agent, page }) => {
  await openSettings(app, agent);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await app.moveToBackground();

  await app.restart();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

import type { Page } from '@playwright/test';

import { expect, test, type TestStaff, type TestStore } from './support';
import { getRow } from './support/inbox';

let storeB: TestStore;
let user: TestStaff;

test.beforeEach(async ({ backend, store }) => {
  storeB = await backend.createStore({ name: 'Store B' });
  user = await backend.createStaff({ stores: [store, storeB] });
  await store.postRequest({ subject: 'Urgent in A', priority: 'urgent' });
  await store.postRequest({ subject: 'Normal in A' });
  await storeB.postRequest({ subject: 'Urgent in B', priority: 'urgent' });
});

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
const openSavedViews = (page: Page) => page.getByRole('tab', { name: 'Saved Views' }).click();
const getAllRows = (page: Page) => page.getByRole('button', { name: ', from Test Owner at' });

async function chooseUrgentInStoreA(page: Page) {
  await pressButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Store A' }).click();
  await page.getByRole('checkbox', { name: 'Urgent' }).click();
}

test('acceptance check 10: a deleted view is gone and its filter cleared after a restart', async ({
  page,
  app,
}) => {
  await app.launchSignedIn(user);
  await chooseUrgentInStoreA(page);
  await pressButton(page, 'Save as view');
  await page.getByRole('textbox', { name: 'Name' }).fill('Urgent A');
  await pressButton(page, 'Save');
  await expect(getAllRows(page)).toHaveText([/Urgent in A/]);

  await openSavedViews(page);
  await app.swipe(page.getByRole('button', { name: 'Urgent A,' }), -150);
  await pressButton(page, 'Delete');
  await expect(page.getByText('Deleted “Urgent A”')).toBeVisible();
  await app.restart();

  await expect(getAllRows(page)).toHaveCount(3);
  await openSavedViews(page);
  await expect(page.getByText('Save a filter from the Inbox.')).toBeVisible();
});

test('a filter survives a restart', async ({ page, app }) => {
  await app.launchSignedIn(user);
  await chooseUrgentInStoreA(page);
  await pressButton(page, 'Apply');
  await expect(getAllRows(page)).toHaveText([/Urgent in A/]);

  await app.restart();

  await expect(page.getByRole('button', { name: 'Remove filter: Store A' })).toBeVisible();
  await expect(getAllRows(page)).toHaveText([/Urgent in A/]);
});

test('a date range in the past matches none of the new tickets', async ({ page, app }) => {
  await app.launchSignedIn(user);

  await pressButton(page, 'Filter');
  await pressButton(page, 'To, Any date');
  await page.getByLabel('Date', { exact: true }).fill('2020-01-31');
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Apply');

  await expect(page.getByText('No tickets match these filters')).toBeVisible();
});

test('a view from another phone can be renamed and applied', async ({ page, app }) => {
  await user.request('POST', '/saved-views', { name: 'Old name', storeIds: [storeB.id] });
  await app.launchSignedIn(user);
  await openSavedViews(page);

  await app.swipe(page.getByRole('button', { name: 'Old name,' }), -150);
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Only B');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Only B,' }).click();

  await expect(getAllRows(page)).toHaveText([/Urgent in B/]);
});

test('a view of a revoked store opens empty instead of widening', async ({
  page,
  app,
  backend,
}) => {
  await user.request('POST', '/saved-views', { name: 'Only B', storeIds: [storeB.id] });
  await backend.runCli('staff', 'revoke', user.email, '--store', storeB.id);
  await app.launchSignedIn(user);
  await openSavedViews(page);

  await page.getByRole('button', { name: 'Only B, Unavailable store' }).click();

  await expect(page.getByText('No tickets match these filters')).toBeVisible();
  await expect(getRow(page, 'Urgent in A')).toBeHidden();
});

test('dragging the filter sheet down closes it', async ({ page, app }) => {
  await app.launchSignedIn(user);
  await chooseUrgentInStoreA(page);

  await app.swipe(page.getByRole('heading', { name: 'Filter tickets' }), 0, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getAllRows(page)).toHaveCount(3);
});

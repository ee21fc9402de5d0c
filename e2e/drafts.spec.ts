import type { Draft } from '@/api';

import { expect, test, type TestStaff } from './support';
import { getButton, getReplyInput } from './support/composer';

const SUBJECT = 'Till 1 is frozen';
const TEXT = 'Please restart the till.';

async function listDraftBodies(agent: TestStaff): Promise<string[]> {
  const { items } = await agent.request<{ items: Draft[] }>('GET', '/drafts');
  return items.map(({ body }) => body);
}

test.beforeEach(async ({ page, app, store, agent }) => {
  await store.postRequest({ subject: SUBJECT });
  await app.launchSignedIn(agent);
  await app.openTicket(SUBJECT);
  await expect(page.getByText('It shows a red light.').filter({ visible: true })).toBeVisible();
});

test('acceptance check 11: an offline draft cannot be sent, and survives a restart', async ({
  page,
  app,
  agent,
}) => {
  await app.goOffline();
  await getReplyInput(page).pressSequentially(TEXT);

  const banner = page.getByText('Offline — showing last loaded tickets').filter({ visible: true });
  await expect(banner).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getButton(page, 'Improve')).toBeDisabled();

  await app.moveToBackground();
  await app.restart();
  await app.openTicket(SUBJECT);
  await expect(getReplyInput(page)).toHaveValue(TEXT);

  await app.goOnline();
  await expect.poll(() => listDraftBodies(agent)).toEqual([TEXT]);
});

test('a draft reaches a second device, and leaves the first once it is sent there', async ({
  page,
  app,
  agent,
  backend,
  installApp,
}) => {
  await getReplyInput(page).fill(TEXT);
  await expect.poll(() => listDraftBodies(agent)).toEqual([TEXT]);
  await app.moveToBackground();

  const secondApp = await installApp();
  await secondApp.launchSignedIn(agent);
  await secondApp.openTicket(SUBJECT);
  await expect(getReplyInput(secondApp.page)).toHaveValue(TEXT);
  await getButton(secondApp.page, 'Send').click();
  await backend.waitForMail();

  await app.moveToForeground();
  await expect(getReplyInput(page)).toHaveValue('');
});

test('offline text and text from another device are both kept', async ({ page, app, agent }) => {
  const [ticket] = (await agent.request<{ items: { id: string }[] }>('GET', '/tickets')).items;
  await app.goOffline();
  await getReplyInput(page).fill(TEXT);
  const draft = { body: 'Check the cable.', kind: 'reply', updatedAt: new Date().toISOString() };
  await agent.request('PUT', `/tickets/${ticket!.id}/draft`, draft);

  await app.goOnline();

  await expect(getReplyInput(page)).toHaveValue(`${TEXT}\n\nCheck the cable.`);
  await expect.poll(() => listDraftBodies(agent)).toEqual([`${TEXT}\n\nCheck the cable.`]);
});

test('an incoming message moves neither the text nor the cursor', async ({ page, store }) => {
  await getReplyInput(page).pressSequentially('Restart it');
  await page.keyboard.press('Home');

  await store.postRequest({ ticketNumber: 1, body: 'It is still frozen.' });
  await expect(page.getByText('It is still frozen.').filter({ visible: true })).toBeVisible();
  await page.keyboard.type('Hi! ');

  await expect(getReplyInput(page)).toHaveValue('Hi! Restart it');
});

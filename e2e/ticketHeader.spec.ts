import { expect, test } from './support';
import { getButton, getThread, launchOnTicket } from './support/ticketDetail';

test('a second agent sees header edits live, with who made them', async ({
  page,
  app,
  installApp,
  store,
  agent,
  lead,
}) => {
  await store.postRequest();
  const leadApp = await installApp();
  await Promise.all([launchOnTicket(app, agent), launchOnTicket(leadApp, lead)]);

  await getButton(app, 'Priority: Normal').click();
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await expect(leadApp.page.getByRole('status')).toHaveText('Test Agent set priority to Urgent');
  await expect(getButton(leadApp, 'Priority: Urgent')).toBeVisible();

  await getButton(app, 'Edit ticket').click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Printer has no power');
  await getButton(app, 'Save').click();
  await expect(leadApp.page.getByRole('heading', { name: 'Printer has no power' })).toBeVisible();
});

test('replies go to the requester chosen with a new store', async ({
  page,
  app,
  backend,
  store,
}) => {
  const otherStore = await backend.createStore({ name: 'Store B' });
  const agent = await backend.createStaff({ stores: [store, otherStore] });
  const requester = { name: 'Other Owner', contact: 'other@example.com' };
  await otherStore.postRequest({ subject: 'New starter login', body: 'From Monday.', requester });
  const { ticketId } = await store.postRequest();
  await launchOnTicket(app, agent);

  await getButton(app, 'Edit ticket').click();
  await getButton(app, 'Store Store A').click();
  await page.getByRole('radio', { name: 'Store B' }).click();
  await getButton(app, 'Requester Test Owner').click();
  await page.getByRole('radio', { name: 'Other Owner' }).click();
  await expect(page.getByText('Replies will go to Other Owner')).toBeVisible();
  await getButton(app, 'Save').click();
  await expect(getThread(app)).toContainText('Replies now go to other@example.com');

  await agent.sendReply(ticketId, 'Please check the cable.');
  expect((await backend.waitForMail()).recipients).toEqual(['other@example.com']);
});

test('a ticket that moves to an unsupported store is no longer available', async ({
  page,
  app,
  backend,
  store,
  agent,
}) => {
  const otherStore = await backend.createStore({ name: 'Store B' });
  const otherAgent = await backend.createStaff({
    stores: [store, otherStore],
    name: 'Other Agent',
  });
  const { ticketId } = await store.postRequest();
  await launchOnTicket(app, agent);

  await otherAgent.updateTicket(ticketId, { storeId: otherStore.id });

  await expect(page.getByText('This ticket is no longer available')).toBeVisible();
});

test('an agent sees a colleague view, reply and leave', async ({
  page,
  app,
  installApp,
  store,
  agent,
  lead,
}) => {
  await store.postRequest();
  const leadApp = await installApp();
  await Promise.all([launchOnTicket(app, agent), launchOnTicket(leadApp, lead)]);
  await expect(page.getByText('Test Lead is viewing')).toBeVisible();
  await expect(leadApp.page.getByText('Test Agent is viewing')).toBeVisible();

  await leadApp.page.getByRole('textbox', { name: 'Reply' }).fill('Please check the cable.');
  await expect(page.getByText('Test Lead is replying')).toBeVisible();

  await getButton(leadApp, 'Back').click();
  await expect(page.getByText(/^Test Lead is/)).toBeHidden();
});

import { expect, test } from './support';
import { getButton, getThread, launchOnTicket } from './support/ticketDetail';

test("the store card leads to the store's other tickets", async ({ page, app, store, agent }) => {
  await store.postRequest({ subject: 'New starter login', body: 'She starts on Monday.' });
  await store.postRequest();
  await launchOnTicket(app, agent);

  await getButton(app, /^Store details/).click();
  const card = page.getByRole('dialog', { name: 'Store A' });
  await expect(card).toContainText('owner@example.com');
  await card.getByRole('button', { name: 'New starter login' }).click();

  await expect(getThread(app)).toContainText('She starts on Monday.');
  await expect(card).toBeHidden();
});

test('two edits of a store note both survive', async ({ page, app, store, agent, lead }) => {
  await store.postRequest();
  await launchOnTicket(app, agent);
  await getButton(app, /^Store details/).click();
  await getButton(app, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note for colleagues' }).fill('Two tills.');

  await lead.request('PATCH', `/stores/${store.id}`, { storeNote: 'Fiber internet.' });
  await getButton(app, 'Save').click();
  await expect(page.getByText('A colleague changed this note')).toBeVisible();
  await getButton(app, 'Save').click();

  await expect(page.getByRole('dialog', { name: 'Store A' })).toContainText('Two tills.');
  expect(await lead.request('GET', `/stores/${store.id}`)).toMatchObject({
    storeNote: 'Two tills.\nFiber internet.',
  });
});

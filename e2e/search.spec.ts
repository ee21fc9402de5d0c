import { expect, test } from './support';
import { getRow } from './support/inbox';

test("acceptance check 12: another store's ticket number finds nothing", async ({
  page,
  app,
  backend,
  agent,
}) => {
  const storeB = await backend.createStore({ name: 'Store B' });
  const { ticketNumber } = await storeB.postRequest();
  await app.launchSignedIn(agent);

  await page.getByRole('searchbox').fill(`#${ticketNumber}`);

  await expect(page.getByText('No results')).toBeVisible();
});

test('a ticket number finds that ticket alone', async ({ page, app, store, agent }) => {
  await store.postRequest({ subject: 'Till is frozen' });
  await store.postRequest({ subject: 'Scanner is dead' });
  await app.launchSignedIn(agent);

  await page.getByRole('searchbox').fill('#1');

  await expect(getRow(page, 'Till is frozen')).toContainText('#1');
  await expect(getRow(page, 'Scanner is dead')).toBeHidden();
});

test('a fragment finds an earlier message of a resolved ticket, and marks the match', async ({
  page,
  app,
  store,
  agent,
}) => {
  const { ticketId } = await store.postRequest({
    subject: 'Till is frozen',
    body: 'It stops at 100% with a Réseau error.',
  });
  await agent.sendReply(ticketId, 'Fixed.', 'resolved');
  await app.launchSignedIn(agent);

  await page.getByRole('searchbox').fill('0% with a res');

  await expect(page.getByText('0% with a Rés', { exact: true })).toHaveCSS('font-weight', '700');
});

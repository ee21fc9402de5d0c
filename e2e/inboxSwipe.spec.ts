import { expect, test } from './support';
import { getRow } from './support/inbox';

const SUBJECT = 'Till is frozen';

let ticketId: string;

test.beforeEach(async ({ app, store, agent }) => {
  ({ ticketId } = await store.postRequest({ subject: SUBJECT }));
  await app.launchSignedIn(agent);
});

test('a swipe to the right takes the ticket', async ({ page, app, agent }) => {
  await app.swipe(getRow(page, SUBJECT), 170);

  await expect(getRow(page, SUBJECT)).toHaveAccessibleName(/assigned to Test Agent/);
  await expect.poll(async () => (await agent.getTicket(ticketId)).assigneeId).toBe(agent.id);
});

test('a swipe to the left resolves the ticket', async ({ page, app, agent }) => {
  await app.swipe(getRow(page, SUBJECT), -170);

  await expect(getRow(page, SUBJECT)).toBeHidden();
  await expect.poll(async () => (await agent.getTicket(ticketId)).status).toBe('resolved');
});

test('Undo leaves the ticket new', async ({ page, app, agent }) => {
  await app.swipe(getRow(page, SUBJECT), -170);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getRow(page, SUBJECT)).toHaveAccessibleName(/New, Normal priority/);
  expect((await agent.getTicket(ticketId)).status).toBe('new');
});

test('a short swipe does nothing', async ({ page, app }) => {
  await app.swipe(getRow(page, SUBJECT), -50);

  await expect(getRow(page, SUBJECT)).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
});

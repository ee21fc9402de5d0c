import { expect, test, type TestStore } from './support';
import { getRow, scrollList, sortByPosition } from './support/inbox';

async function postRequests(store: TestStore, count: number) {
  for (let number = 1; number <= count; number += 1) {
    await store.postRequest({ subject: `Request ${number}` });
  }
}

test('acceptance check 1: a new lead whose store has no tickets sees the empty state', async ({
  page,
  app,
  lead,
}) => {
  await app.launch();
  await app.signIn(lead);

  await expect(page.getByText('No tickets yet — new requests will appear here.')).toBeVisible();
});

test("acceptance check 4: a colleague's reply updates the row within 2 seconds", async ({
  page,
  app,
  store,
  agent,
  lead,
}) => {
  const { ticketId } = await store.postRequest({ subject: 'Till is frozen' });
  await app.launchSignedIn(agent);
  await expect(getRow(page, 'Till is frozen')).toBeVisible();

  await lead.sendReply(ticketId, 'Please restart it.');

  await expect(getRow(page, 'Till is frozen')).toHaveAccessibleName(/Pending.*Please restart it/, {
    timeout: 2000,
  });
});

test('acceptance check 6: a requester message reopens a resolved ticket as unread', async ({
  page,
  app,
  store,
  agent,
}) => {
  const { ticketId, ticketNumber } = await store.postRequest({ subject: 'Till is frozen' });
  await agent.sendReply(ticketId, 'Fixed.', 'resolved');
  await app.launchSignedIn(agent);
  await expect(page.getByText('No tickets yet')).toBeVisible();

  await store.postRequest({ ticketNumber, body: 'It froze again.' });

  const row = getRow(page, 'Till is frozen');
  await expect(row.getByText('Open', { exact: true })).toBeVisible();
  await expect(row.getByTestId('unread-dot')).toBeVisible();
});

test('the segments and their counts follow an assignment', async ({ page, app, store, agent }) => {
  const { ticketId } = await store.postRequest({ subject: 'Till is frozen' });
  await store.postRequest({ subject: 'Scanner is dead' });
  await app.launchSignedIn(agent);

  await agent.assignTicket(ticketId, agent.id);
  await page.getByRole('radio', { name: 'Mine 1' }).click();

  await expect(getRow(page, 'Till is frozen')).toBeVisible();
  await expect(getRow(page, 'Scanner is dead')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Unassigned 1' })).toBeVisible();
});

test('scrolling loads the next page', async ({ page, app, store, agent }) => {
  await postRequests(store, 35);
  await app.launchSignedIn(agent);

  await expect(async () => {
    await scrollList(page, 1500);
    await expect(getRow(page, 'Request 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a new ticket does not move a scrolled list', async ({ page, app, store, agent }) => {
  await postRequests(store, 15);
  await app.launchSignedIn(agent);
  await expect(getRow(page, 'Request 15')).toBeVisible();
  await scrollList(page, 400);
  const initialBox = await getRow(page, 'Request 9').boundingBox();

  await store.postRequest({ subject: 'Till is frozen' });

  const newTicketButton = page.getByRole('button', { name: '1 new ticket' });
  await expect(newTicketButton).toBeVisible();
  expect(await getRow(page, 'Request 9').boundingBox()).toEqual(initialBox);

  await newTicketButton.click();
  await expect(getRow(page, 'Till is frozen')).toBeInViewport();
});

test('sorting by longest wait puts the oldest unanswered request first', async ({
  page,
  app,
  store,
  agent,
}) => {
  const { ticketId } = await store.postRequest({ subject: 'Answered' });
  await store.postRequest({ subject: 'Older' });
  await store.postRequest({ subject: 'Newer' });
  await agent.sendReply(ticketId, 'Please restart it.');
  await app.launchSignedIn(agent);

  await page.getByRole('button', { name: 'Sort' }).click();
  await page.getByRole('radio', { name: 'Longest wait' }).click();

  await expect
    .poll(() => sortByPosition(page, ['Answered', 'Newer', 'Older']))
    .toEqual(['Older', 'Newer', 'Answered']);
});

test('after an hour an urgent request is overdue and a low one is not', async ({
  page,
  app,
  store,
  agent,
}) => {
  await store.postRequest({ subject: 'Till is frozen', priority: 'urgent' });
  await store.postRequest({ subject: 'New mouse', priority: 'low' });
  await app.launchSignedIn(agent);

  await page.clock.setFixedTime(Date.now() + 61 * 60_000);
  await app.moveToForeground();

  await expect(getRow(page, 'Till is frozen')).toHaveAccessibleName(/waiting an hour, overdue/);
  await expect(getRow(page, 'New mouse')).toHaveAccessibleName(/waiting an hour, last message/);
});

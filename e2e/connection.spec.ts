import { expect, test } from './support';

const SUBJECT = 'Receipt printer is offline';
const OFFLINE_BANNER = 'Offline — showing last loaded tickets';

test('an offline launch opens the loaded inbox and thread', async ({ app, agent, page, store }) => {
  await store.postRequest({ subject: SUBJECT, body: 'First message' });
  await store.postRequest({ ticketNumber: 1, body: 'Second message' });
  await app.launchSignedIn(agent);
  await app.openTicket(SUBJECT);
  await expect(page.getByText('First message')).toBeVisible();
  await app.moveToBackground();
  await app.goOffline();

  await app.restart();

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await app.openTicket(SUBJECT);
  await expect(page.getByText('First message')).toBeVisible();
});

test('the inbox catches up when the network returns', async ({ app, agent, page, store }) => {
  await app.launchSignedIn(agent);
  await app.goOffline();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await store.postRequest({ subject: SUBJECT });

  await app.goOnline();

  await expect(page.getByText(SUBJECT)).toBeVisible();
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('a stopped server counts as offline, and recovery needs no action', async ({
  app,
  agent,
  backend,
  page,
  store,
}) => {
  await app.launchSignedIn(agent);

  await backend.killApi();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();

  await backend.startApi();
  await store.postRequest({ subject: SUBJECT });
  await expect(page.getByText(SUBJECT)).toBeVisible();
  await app.waitUntilLive();
});

test('an open thread catches up after the background', async ({ app, agent, page, store }) => {
  await store.postRequest({ subject: SUBJECT });
  await app.launchSignedIn(agent);
  await app.openTicket(SUBJECT);
  await app.moveToBackground();
  await store.postRequest({ ticketNumber: 1, body: 'Sent in the background' });

  await app.moveToForeground();

  await expect(page.getByText('Sent in the background').filter({ visible: true })).toBeVisible();
});

test('a ticket read offline is marked read on the server', async ({ app, agent, page, store }) => {
  const { ticketId } = await store.postRequest({ subject: SUBJECT });
  await page.route('**/read', (route) => route.abort());
  await app.launchSignedIn(agent);
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/read'),
  );
  await app.openTicket(SUBJECT);
  await failedRequest;
  await app.goOffline();
  await expect(page.getByText(OFFLINE_BANNER).first()).toBeAttached();
  await page.unroute('**/read');

  await app.goOnline();

  await expect.poll(() => agent.getTicket(ticketId)).toMatchObject({ unread: false });
});

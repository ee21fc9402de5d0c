import { expect, test } from './support';

test.describe('after the API restarts', () => {
  test('the open Inbox shows a ticket that arrived before the app reconnected', async ({
    page,
    app,
    backend,
    store,
    agent,
  }) => {
    await app.launchSignedIn(agent);

    await backend.killApi();
    await app.goOffline();
    await backend.startApi();
    await store.postRequest({ subject: 'Till 1 is frozen' });
    await app.goOnline();

    await expect(page.getByText('Till 1 is frozen')).toBeVisible();
  });

  test('the open ticket catches up with no action on the phone', async ({
    page,
    app,
    backend,
    store,
    agent,
  }) => {
    const { ticketNumber } = await store.postRequest({ subject: 'Till 1 is frozen' });
    await app.launchSignedIn(agent);
    await app.openTicket('Till 1 is frozen');

    await backend.killApi();
    await expect(page.getByText('Offline').filter({ visible: true }).first()).toBeVisible();
    await backend.startApi();
    await store.postRequest({ ticketNumber, body: 'Till 2 has frozen too.' });

    // The reconnect delay has grown while the API was down.
    await expect(page.getByText('Till 2 has frozen too.').last()).toBeVisible({ timeout: 45_000 });
  });
});

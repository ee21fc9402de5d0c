import { getThread, launchOnTicket } from '../support/ticketDetail';
import { OUTAGE_SUBJECT, test } from './support';

test('Ticket Detail and its sheets', async ({ app, demo, screens, controls }) => {
  await app.launchSignedIn(demo.lead);
  await app.openTicket(OUTAGE_SUBJECT);
  await screens.capture('ticket', 'other stores report this');

  for (const field of ['Status', 'Priority', 'Assignee']) {
    await controls.press(new RegExp(`^${field}: `));
    await screens.capture(`ticket-${field.toLowerCase()}-sheet`, controls.find('radio'));
    await controls.closeSheet();
  }

  await controls.press(/^Store details/);
  await screens.capture('store-card', /^Show \d+ more/);
  await controls.press('Edit note');
  await screens.capture('store-note-editor', 'Note for colleagues');
  await controls.closeSheet();
  await controls.closeSheet();

  await controls.press('Edit ticket');
  await screens.capture('ticket-edit', 'Replies go to');
  await controls.press(/^Store Harbor/);
  await screens.capture('ticket-edit-store', 'Maple Pharmacy');
  await controls.press('Juniper Café', 'radio');
  await controls.press(/^Requester /);
  await screens.capture('ticket-edit-requester', 'Sam Whitaker');
  await controls.press(/^Sam Whitaker/, 'radio');
  await screens.capture('ticket-edit-moved', 'Replies will go to');
  await controls.press('Close');
  await screens.capture('ticket-edit-discard', 'Discard changes?');
  await controls.press('Discard');

  await controls.press('View terminal-error.jpg');
  await screens.capture('image-viewer', controls.find('button', 'Share'));
});

test('threads', async ({ app, demo, screens, controls }) => {
  await app.launchSignedIn(demo.lead);
  const threads = [
    { name: 'failed-delivery', ticketNumber: 51, marker: 'Failed — tap to retry' },
    { name: 'file', ticketNumber: 49, marker: 'stock-import.csv' },
    { name: 'quoted-text', ticketNumber: 46, marker: 'Show quoted text' },
  ];
  for (const { name, ticketNumber, marker } of threads) {
    await controls.openTicket(ticketNumber);
    await screens.capture(`thread-${name}`, marker);
    await controls.press('Back');
  }
  await controls.openTicket(46);
  await controls.press('Show quoted text');
  await screens.capture('thread-full-text', /^> /m);
});

test('live changes', async ({ app, installApp, store, agent, lead, screens, controls }) => {
  const { ticketId, ticketNumber } = await store.postRequest();
  for (let number = 1; number <= 12; number += 1) {
    await lead.addNote(ticketId, `Check number ${number} found nothing.`);
  }
  await app.launchSignedIn(agent);
  await controls.openTicket(ticketNumber);
  await controls.press('Assignee: Unassigned');
  await screens.capture('ticket-assignee-sheet-agent', 'Assign to me');
  await controls.closeSheet();

  let isUrgent = false;
  await screens.capture('ticket-live-edit-toast', controls.find('status'), () => {
    isUrgent = !isUrgent;
    return lead.updateTicket(ticketId, { priority: isUrgent ? 'urgent' : 'high' });
  });

  await app.page.route(`**/tickets/${ticketId}`, (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await screens.capture('ticket-error-toast', "Couldn't save the change", async () => {
    await controls.press(/^Priority: /);
    await controls.press('Low', 'radio');
    await controls.find('dialog').waitFor({ state: 'hidden' });
  });

  const leadApp = await installApp();
  await launchOnTicket(leadApp, lead);
  await leadApp.page.getByRole('textbox', { name: 'Reply' }).fill('Is it plugged in?');
  await getThread(app).evaluate((list) => (list.scrollTop = 400));
  await screens.waitFor('Test Lead is replying');
  await store.postRequest({ ticketNumber, body: 'It works again.' });
  await screens.capture('ticket-presence', '1 new message');
});

test('a ticket that cannot be shown', async ({ app, backend, store, agent, screens, controls }) => {
  await store.postRequest({ subject: 'Scanner is dead' });
  await store.postRequest({ subject: 'Till is frozen' });
  await screens.captureLoadFailure('thread', '/tickets/.+/messages', async () => {
    await app.launchSignedIn(agent);
    await app.openTicket('Till is frozen');
  });
  await app.goOffline();
  await screens.capture('thread-never-loaded', 'Not loaded yet');
  await app.goOnline();
  await screens.waitFor('It shows a red light.');

  await screens.captureLoadFailure('store-card', '/stores/[^/]+', () =>
    controls.press(/^Store details/),
  );
  await controls.press('Try again');
  await screens.capture('store-card-no-note', 'Add note');
  await controls.closeSheet();

  await controls.fill('Reply', 'Please hold the power key for ten seconds.');
  await backend.runCli('staff', 'revoke', agent.email, '--store', store.id);
  await screens.capture('ticket-unavailable', 'Your unsent text');
  await controls.press('Go back');
  await controls.openTab('Settings');
  await screens.capture('settings-no-stores', 'Tickets appear once');
});

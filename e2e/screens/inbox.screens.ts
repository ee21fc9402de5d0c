import { scrollList } from '../support/inbox';
import { OUTAGE_SUBJECT, test } from './support';

test('the Inbox, search and filters', async ({ page, app, demo, screens, controls }) => {
  await app.launchSignedIn(demo.lead);
  await screens.capture('inbox', OUTAGE_SUBJECT);

  await controls.search('printer');
  await screens.capture('inbox-search', /^#\d+ · /);
  await controls.search('zeppelin');
  await screens.capture('inbox-search-empty', 'No results');
  await controls.press('Clear search');

  await controls.press('Sort');
  await screens.capture('inbox-sort-sheet', 'Sort by');
  await controls.press(/^Longest wait/, 'radio');
  await controls.press('Filter');
  await controls.press('Harbor Bakery', 'checkbox');
  await controls.press('Juniper Café', 'checkbox');
  await controls.press('Open', 'checkbox');
  await controls.press('From, Any date');
  await page.getByLabel('Date', { exact: true }).fill('2026-03-01');
  await controls.press('Confirm');
  await screens.capture('filter-sheet', 'Filter tickets');
  await controls.press('Agent', 'radio');
  await screens.capture('filter-agents', 'Assigned to');
  await controls.closeSheet();
  await controls.press('Save as view');
  await controls.press('Save');
  await screens.capture('filter-save-error', 'Give the view a name.');
  await controls.closeSheet();
  await controls.press('Apply');
  await screens.capture('inbox-filtered', OUTAGE_SUBJECT);
  await controls.press('Clear all');
  await controls.press('Remove sort: Longest wait');

  await screens.waitFor('Card machine error 91 again');
  await app.goOffline();
  await screens.capture('inbox-offline', 'Last updated');
  await controls.search('scanner');
  await screens.capture('inbox-search-offline', 'Search needs a connection');
  await controls.press('Clear search');
  await app.goOnline();
  await app.waitUntilLive();

  const untakenRow = page.getByRole('button', { name: /, from .*unassigned/i }).first();
  await screens.capture('inbox-undo-toast', 'Undo', () => app.swipe(untakenRow, 130));
});

test('the Inbox of a new agent', async ({ page, app, store, agent, screens, controls }) => {
  await screens.captureLoadFailure('inbox', '/tickets', () => app.launchSignedIn(agent));
  await app.setNotificationPermission('undetermined');
  await app.launch();
  await screens.capture('notification-prompt', 'Never miss a request');
  await controls.press('Not now');
  await screens.capture('inbox-empty', 'No tickets yet');
  await controls.press('Mine', 'radio');
  await screens.capture('inbox-mine-empty', 'Nothing is assigned to you');
  await controls.press('Show all open');

  for (let number = 1; number <= 12; number += 1) {
    await store.postRequest({ subject: `Till ${number} is frozen` });
  }
  await screens.waitFor('Till 12 is frozen');
  await scrollList(page, 300);
  await screens.waitFor('Till 3 is frozen');
  await store.postRequest();
  await screens.capture('inbox-new-tickets', '1 new ticket');

  await page.route('**/tickets?*', (route) => route.fulfill({ status: 500 }));
  await app.restart();
  await screens.capture('inbox-update-error', "Couldn't update tickets");
});

import type { Backend } from '../support';
import { buildMail } from '../support/mail';
import { test } from './support';

const STORE_COUNT = 12;
const LONG_STORE_NAME =
  'The Old Harbor Road Delicatessen, Bakery and Wine Merchants (North Branch)';
const LONG_PERSON_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh';
const LONG_SUBJECT = 'The card terminal by the door declines each payment with error 91. '
  .repeat(3)
  .slice(0, 200);
const UNBROKEN_TEXT = 'ERR_0x7F3A9C'.repeat(16);
const RIGHT_TO_LEFT_TEXT = 'الطابعة لا تعمل منذ الصباح، والزبائن ينتظرون. هل يمكنكم المساعدة؟';
const EMOJI_TEXT = '🔥🔥 Till is down 😭 👩‍👩‍👧‍👦 🧾';
const LONG_URL = `https://example.com/${'status/'.repeat(14)}`;

async function createExtremeData(backend: Backend) {
  const store = await backend.createStore({ name: LONG_STORE_NAME });
  const stores = [store];
  while (stores.length < STORE_COUNT) {
    stores.push(await backend.createStore({ name: `Store ${stores.length}` }));
  }
  const lead = await backend.createStaff({ stores, name: LONG_PERSON_NAME, role: 'lead' });
  const colleague = await backend.createStaff({ stores, name: `Dr ${LONG_PERSON_NAME}` });
  const requester = { name: LONG_PERSON_NAME, contact: `${'long.'.repeat(10)}name@example.com` };
  const longRequest = { subject: LONG_SUBJECT, body: LONG_SUBJECT, requester };

  const { ticketId } = await store.postRequest({ ...longRequest, priority: 'urgent' });
  await stores[1]!.postRequest(longRequest);
  await store.postRequest({ subject: UNBROKEN_TEXT, body: UNBROKEN_TEXT, requester });
  await store.postRequest({ subject: EMOJI_TEXT, body: EMOJI_TEXT, priority: 'low' });
  const photoName = `${UNBROKEN_TEXT}.png`;
  await store.postMail(buildMail({ subject: 'Photo', text: RIGHT_TO_LEFT_TEXT, photoName }));
  await stores[2]!.postRequest({
    subject: RIGHT_TO_LEFT_TEXT,
    body: RIGHT_TO_LEFT_TEXT,
    requester: { name: 'ليلى حداد' },
  });
  await lead.assignTicket(ticketId, colleague.id);
  await colleague.sendReply(ticketId, `See ${LONG_URL} 👍`, 'on_hold');
  await colleague.addNote(ticketId, EMOJI_TEXT);

  const storeIds = stores.map(({ id }) => id);
  await lead.request('POST', '/saved-views', { name: 'W'.repeat(40), storeIds });
  await lead.request('POST', '/saved-replies', { title: 'W'.repeat(40), body: UNBROKEN_TEXT });
  await lead.request('PATCH', `/stores/${store.id}`, { storeNote: UNBROKEN_TEXT });
  return lead;
}

test('extreme content in the tabs', async ({ app, backend, screens, controls }) => {
  await app.launchSignedIn(await createExtremeData(backend));
  await screens.capture('extreme-inbox', EMOJI_TEXT);
  await controls.press('Filter');
  await controls.press(`Choose from ${STORE_COUNT} stores`);
  await controls.press(LONG_STORE_NAME, 'checkbox');
  await screens.capture('extreme-filter-stores', '1 selected');
  await controls.press('Done');
  await controls.press('Agent', 'radio');
  await controls.press(/^Dr /, 'radio');
  await screens.capture('extreme-filter-sheet', 'Filter tickets');
  await controls.press('Low', 'checkbox');
  await controls.press('Apply');
  await screens.capture('extreme-inbox-filtered', 'No tickets match');

  await controls.openTab('Saved Views');
  await screens.capture('extreme-views', 'WWWW');
  await controls.openTab('Settings');
  await screens.capture('extreme-settings', `Show all ${STORE_COUNT} stores`);
  await controls.press('Saved replies');
  await screens.capture('extreme-replies', UNBROKEN_TEXT);
});

test('extreme content in tickets', async ({ app, backend, screens, controls }) => {
  await app.launchSignedIn(await createExtremeData(backend));
  for (const [name, ticketNumber] of Object.entries({ unbroken: 3, photo: 5, rtl: 6 })) {
    await controls.openTicket(ticketNumber);
    await screens.capture(`extreme-ticket-${name}`, 'Today');
    await controls.press('Back');
  }

  await controls.openTicket(1);
  await screens.capture('extreme-ticket', 'Internal note');
  await controls.press(/^Assignee: /);
  await screens.capture('extreme-assignee-sheet', 'unresolved');
  await controls.closeSheet();
  await controls.press(/^Store details/);
  await screens.capture('extreme-store-card', 'Edit note');
  await controls.closeSheet();
  await controls.press('Edit ticket');
  await screens.capture('extreme-ticket-edit', 'Replies go to');
  await controls.closeSheet();

  await controls.press(/reports this/);
  await controls.find('checkbox').check();
  await screens.capture('extreme-outage-selected', /^Reply to #1/);
  await controls.press(/^Reply to #1/);
  await controls.fill('Reply to all', 'Hi {requester}, cards work again at {store}.');
  await controls.press('Review');
  await screens.capture('extreme-outage-review', 'Who gets it');
});

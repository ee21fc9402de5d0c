import { attachFiles } from '../support/composer';
import { PHOTO } from '../support/mail';
import { launchOnTicket } from '../support/ticketDetail';
import { OUTAGE_SUBJECT, test } from './support';

const ROUGH_REPLY = 'paylane is down, not you. take cash for now, will update in 30 min';
const IMPROVED_REPLY = `Hi Marta,

The fault is on PayLane's side, not in your shop. Please take cash for now, and I'll update you in 30 minutes.

Thanks for bearing with us,
Ada`;

test('AI drafts and saved replies', async ({ app, backend, demo, screens, controls }) => {
  await launchOnTicket(app, demo.lead, OUTAGE_SUBJECT);
  await controls.press('Saved replies');
  await screens.capture('composer-saved-replies', 'Ask for a photo');
  await controls.closeSheet();

  await backend.setAiMode('timeout');
  await controls.press('Suggest');
  await screens.capture('ai-loading', 'Writing a draft…');
  await controls.press('Cancel');
  await backend.setAiMode('text', 'Hi Marta, please call PayLane on 555-0142.');
  await controls.press('Suggest');
  await screens.capture('ai-suggestion', 'Check these');
  await controls.press('Discard');

  await controls.fill('Reply', ROUGH_REPLY);
  await backend.setAiMode('error');
  await controls.press('Improve');
  await screens.capture('ai-error', "Couldn't generate a draft");
  await backend.setAiMode('text', IMPROVED_REPLY);
  await controls.press('Retry');
  await screens.capture('ai-preview', 'Thanks for bearing with us');
  await controls.press('Use');
  await screens.capture('ai-used', 'Check it first');

  await controls.press('Note', 'radio');
  await controls.fill('Note', 'PayLane confirmed the outage.');
  await screens.capture('composer-note', 'Staff only');
  await controls.press('Reply', 'radio');
  await app.goOffline();
  await controls.fill('Reply', 'Please take cash for now.');
  await screens.capture('ticket-offline', 'Draft saved');
  await controls.press('Back');
  await controls.openTab('Settings');
  await controls.press('Sign out');
  await screens.capture('sign-out-confirmation', 'lose unsent text?');
});

test('attachments and sends', async ({ page, app, store, agent, lead, screens, controls }) => {
  const { ticketId } = await store.postRequest();
  await launchOnTicket(app, agent);
  await controls.press('Send as Pending');
  await screens.capture('composer-send-as', 'Also assign to me');
  await controls.closeSheet();
  await controls.press('Add to message');
  await screens.capture('composer-add-menu', 'Photo library');
  await controls.closeSheet();

  await attachFiles(page, 'Files', [{ name: 'cable.png', mimeType: 'image/png', buffer: PHOTO }]);
  await screens.waitFor('1 KB');
  await page.route('**/attachments', (route) => route.abort(), { times: 1 });
  await attachFiles(page, 'Files', [
    { name: 'printer guide.pdf', mimeType: 'application/pdf', buffer: PHOTO },
  ]);
  await screens.capture('composer-attachments', 'Tap to retry');
  await controls.press('Remove printer guide.pdf');
  await controls.fill('Reply', 'Far too long. '.repeat(750));
  await screens.capture('composer-too-long', 'The limit is');

  await page.route('**/messages', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await controls.fill('Reply', 'Please check this cable.');
  await controls.press('Send');
  await screens.capture('send-failed', 'Failed — tap to retry');
  await controls.press('Edit');
  await controls.press('Remove cable.png');

  await page.route(
    '**/messages',
    async (route) => {
      await lead.sendReply(ticketId, 'I have restarted it from here.');
      await route.continue();
    },
    { times: 1 },
  );
  await controls.press('Send');
  await screens.capture('send-held', 'Not sent yet');
  await controls.press('Send anyway');
  await screens.capture('send-done', /^Sent$/);
});

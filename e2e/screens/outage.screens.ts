import { launchOnTicket } from '../support/ticketDetail';
import { OUTAGE_SUBJECT, test } from './support';

test('one reply to an outage', async ({ page, app, demo, screens, controls }) => {
  await launchOnTicket(app, demo.lead, OUTAGE_SUBJECT);
  await controls.press(/other stores report this/);
  await screens.capture('outage-related', 'Related tickets');
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.check();
  await page.getByText('Unresolved, from the last day').scrollIntoViewIfNeeded();
  await screens.capture('outage-selected', /^Reply to #55/);
  const scrollToOldFix = () => controls.find('button', /Resolved|Closed/).scrollIntoViewIfNeeded();
  await screens.capture('outage-old-fix', 'How it was fixed before', scrollToOldFix);

  await controls.press(/^Reply to #55/);
  await controls.fill('Reply to all', 'Hi Marta Kowalski, cards work again.');
  await controls.press('Review');
  await screens.capture('outage-review-warning', 'Everyone will read');
  await controls.press('Back');
  await controls.fill(
    'Reply to all',
    'Hi {requester}, PayLane is back. Cards work again at {store}.',
  );
  await controls.press('Resolved', 'radio');
  await screens.capture('outage-write', 'Sent separately to each');
  await controls.press('Review');
  await screens.capture('outage-review', 'Who gets it');

  await demo.agent.sendReply(await demo.getTicketId(56), "I'm on the phone to PayLane now.");
  await controls.press('Send to 5');
  await screens.capture('outage-results', '4 of 5 sent');
});

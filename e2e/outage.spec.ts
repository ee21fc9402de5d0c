import type { Locator } from '@playwright/test';

import { type Backend, expect, test } from './support';
import { getButton, launchOnTicket } from './support/ticketDetail';

const MAX_TAP_COUNT = 8;
const SUBJECT = 'Card terminal declines every payment';

async function reportOutage(backend: Backend, storeLetters: string[]) {
  const reports = [];
  for (const letter of storeLetters) {
    const store = await backend.createStore({ name: `Store ${letter}` });
    const requester = { name: `Owner ${letter}`, contact: `${letter.toLowerCase()}@example.com` };
    const body = 'The card terminal says host unreachable, error 91, on each payment.';
    const ticket = await store.postRequest({ subject: SUBJECT, body, requester });
    reports.push({ store, requester, ...ticket });
  }
  const agent = await backend.createStaff({ stores: reports.map(({ store }) => store) });
  return { reports, agent };
}

test('an agent answers and resolves a five-store outage in at most 8 taps', async ({
  page,
  app,
  backend,
}) => {
  const { reports, agent } = await reportOutage(backend, ['A', 'B', 'C', 'D', 'E']);
  await app.launchSignedIn(agent);
  let tapCount = 0;
  async function tap(target: Locator) {
    tapCount += 1;
    await target.click();
  }

  await tap(page.getByText(SUBJECT).first());
  await tap(getButton(app, '4 other stores report this'));
  await expect(page.getByRole('checkbox')).toHaveCount(4);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.check();
  await tap(getButton(app, 'Reply to #5 and 4 others'));
  await tap(page.getByRole('textbox', { name: 'Reply to all' }));
  await page.keyboard.insertText('Hello {requester}, cards work again at {store}.');
  await tap(page.getByRole('radio', { name: 'Resolved' }));
  await tap(getButton(app, 'Review'));
  await tap(getButton(app, 'Send to 5'));
  await expect(page.getByRole('heading', { name: '5 of 5 sent' })).toBeVisible();

  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await backend.waitForMail(5);
  const { mails } = await backend.getCaptures();
  for (const { store, requester, ticketId } of reports) {
    const ownMails = mails.filter(({ recipients }) => recipients.includes(requester.contact));
    expect(ownMails.map(({ recipients }) => recipients)).toEqual([[requester.contact]]);
    expect(ownMails[0]?.text).toContain(
      `Hello ${requester.name}, cards work again at ${store.name}.`,
    );
    expect((await agent.getTicket(ticketId)).status).toBe('resolved');
  }
});

test('a group reply is held for the one ticket that a colleague just answered', async ({
  page,
  app,
  backend,
}) => {
  const { reports, agent } = await reportOutage(backend, ['A', 'B']);
  const { store, ticketId } = reports[0]!;
  const otherAgent = await backend.createStaff({ stores: [store], name: 'Other Agent' });
  await launchOnTicket(app, agent, SUBJECT);
  await getButton(app, '1 other store reports this').click();
  await page.getByRole('checkbox').check();
  await getButton(app, 'Reply to #2 and 1 other').click();
  await page.getByRole('textbox', { name: 'Reply to all' }).fill('Cards work again.');

  await otherAgent.sendReply(ticketId, 'We are calling the provider.');
  await getButton(app, 'Review').click();
  await getButton(app, 'Send to 2').click();

  await expect(page.getByRole('dialog', { name: '1 of 2 sent' })).toContainText(
    'We are calling the provider.',
  );
  await getButton(app, 'Send anyway').click();
  await expect(page.getByRole('heading', { name: '2 of 2 sent' })).toBeVisible();
});

import { type AppDriver, expect, test, type TestStaff } from './support';
import { getButton, getReplyInput, sendReply } from './support/composer';

const SUBJECT = 'Till 1 is frozen';
const REPLY = 'Please restart the till.';
const MESSAGES_URL = '**/tickets/*/messages';
const FAILED_LABEL = 'Failed — tap to retry';

let ticketId: string;

async function listStaffBodies(agent: TestStaff): Promise<string[]> {
  const messages = await agent.listMessages(ticketId);
  return messages.filter(({ authorType }) => authorType === 'staff').map(({ body }) => body);
}

async function openTicketAs(app: AppDriver, user: TestStaff): Promise<void> {
  await app.launchSignedIn(user);
  await app.openTicket(SUBJECT);
  await expect(app.page.getByText('It shows a red light.').filter({ visible: true })).toBeVisible();
}

test.beforeEach(async ({ store }) => {
  ({ ticketId } = await store.postRequest({ subject: SUBJECT }));
});

test('acceptance check 5: a reply appears and makes an open ticket pending', async ({
  page,
  app,
  agent,
}) => {
  await agent.updateTicket(ticketId, { status: 'open' });
  await openTicketAs(app, agent);

  await sendReply(page, REPLY);

  await expect(getReplyInput(page)).toHaveValue('');
  await expect(page.getByText(REPLY).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Status.*Pending/ })).toBeVisible();
  expect((await agent.getTicket(ticketId)).status).toBe('pending');
});

test('"Send as" resolves the ticket and takes it', async ({ page, app, agent }) => {
  await openTicketAs(app, agent);
  await getButton(page, 'Send as Pending').click();
  await page.getByRole('checkbox', { name: 'Also assign to me' }).click();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await sendReply(page, REPLY);

  await expect
    .poll(() => agent.getTicket(ticketId))
    .toMatchObject({ status: 'resolved', assigneeId: agent.id });
});

test('a failed send survives a restart and is retried', async ({ page, app, agent }) => {
  await openTicketAs(app, agent);
  await page.route(MESSAGES_URL, (route) => route.abort());
  await sendReply(page, REPLY);
  await expect(getButton(page, FAILED_LABEL)).toBeVisible();
  await page.unroute(MESSAGES_URL);

  await app.restart();
  await app.openTicket(SUBJECT);
  await getButton(page, FAILED_LABEL).click();

  await expect.poll(() => listStaffBodies(agent)).toEqual([REPLY]);
  await expect(getButton(page, FAILED_LABEL)).toBeHidden();
});

test('a send whose response is lost appears once', async ({ page, app, agent, backend }) => {
  await openTicketAs(app, agent);
  await page.route(MESSAGES_URL, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await sendReply(page, REPLY);
  await backend.waitForMail();

  await expect(getButton(page, FAILED_LABEL)).toBeHidden();
  await expect(page.getByText(REPLY).filter({ visible: true })).toHaveCount(1);
  expect(await listStaffBodies(agent)).toEqual([REPLY]);
});

test.describe("when a colleague's reply overtakes the send", () => {
  const COLLEAGUE_REPLY = 'I have restarted it from here.';

  test.beforeEach(async ({ page, app, agent, lead }) => {
    await openTicketAs(app, agent);
    let hasColleagueReplied = false;
    await page.route(MESSAGES_URL, async (route) => {
      if (route.request().method() === 'POST' && !hasColleagueReplied) {
        hasColleagueReplied = true;
        await lead.sendReply(ticketId, COLLEAGUE_REPLY);
      }
      await route.continue();
    });
    await sendReply(page, REPLY);
    await expect(page.getByText('Not sent yet')).toBeVisible();
  });

  test('the reply is shown, and "Send anyway" sends', async ({ page, agent }) => {
    await expect(page.getByText(COLLEAGUE_REPLY).filter({ visible: true })).toBeInViewport();
    expect(await listStaffBodies(agent)).toEqual([COLLEAGUE_REPLY]);

    await getButton(page, 'Send anyway').click();

    await expect.poll(() => listStaffBodies(agent)).toEqual([REPLY, COLLEAGUE_REPLY]);
  });

  test('"Edit" returns the text, and the edit is sent without a second hold', async ({
    page,
    agent,
  }) => {
    await getButton(page, 'Edit').click();
    await expect(getReplyInput(page)).toHaveValue(REPLY);

    await sendReply(page, 'Does it work now?');

    await expect.poll(() => listStaffBodies(agent)).toEqual(['Does it work now?', COLLEAGUE_REPLY]);
  });
});

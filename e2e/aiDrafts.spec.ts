import { expect, test } from './support';
import { getButton, getReplyInput } from './support/composer';

const SUBJECT = 'Till 1 is frozen';

let ticketId: string;

test.beforeEach(async ({ app, store, agent }) => {
  ({ ticketId } = await store.postRequest({ subject: SUBJECT }));
  await store.postRequest({ ticketNumber: 1, body: 'We tried the power button.' });
  await store.postRequest({ ticketNumber: 1, body: 'There is a queue now.' });
  await app.launchSignedIn(agent);
  await app.openTicket(SUBJECT);
});

test('acceptance check 8: a used suggestion fills the composer and is sent as AI-assisted', async ({
  page,
  backend,
  agent,
}) => {
  await backend.setAiMode('text', 'Please unplug the till.');

  await getButton(page, 'Suggest').click();
  await getButton(page, 'Use').click();
  await expect(getReplyInput(page)).toHaveValue('Please unplug the till.');
  await getButton(page, 'Send').click();

  await expect
    .poll(async () => (await agent.listMessages(ticketId))[0])
    .toMatchObject({ body: 'Please unplug the till.', aiAssisted: true });
});

test('acceptance check 9: a failed Improve shows the error and keeps the text', async ({
  page,
  backend,
}) => {
  await backend.setAiMode('error');
  await getReplyInput(page).fill('unplug it, wait, plug in');

  await getButton(page, 'Improve').click();

  await expect(page.getByText("Couldn't generate a draft")).toBeVisible();
  await expect(getReplyInput(page)).toHaveValue('unplug it, wait, plug in');
});

test('the input grows to show an eight-line draft', async ({ page, backend }) => {
  const text = Array.from('abcdefgh', (letter) => `Step ${letter}`).join('\n');
  await backend.setAiMode('text', text);

  await getButton(page, 'Suggest').click();
  await getButton(page, 'Use').click();

  await expect(getReplyInput(page)).toHaveValue(text);
  const getHiddenHeight = () =>
    getReplyInput(page).evaluate((input) => input.scrollHeight - input.clientHeight);
  await expect.poll(getHiddenHeight).toBe(0);
});

test('the preview names a number that the thread does not hold', async ({ page, backend }) => {
  await backend.setAiMode('text', 'Please call 555-0142.');

  await getButton(page, 'Suggest').click();

  await expect(page.getByText(/aren't in the thread or your text: 555-0142/)).toBeVisible();
});

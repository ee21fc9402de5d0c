import { expect, test, type TestStaff } from './support';
import { getButton, getThread, launchOnTicket } from './support/ticketDetail';

async function addNotes(author: TestStaff, ticketId: string, noteCount: number) {
  for (let number = 1; number <= noteCount; number += 1) {
    await author.addNote(ticketId, `Check number ${number}.`);
  }
}

test('a long thread opens at the newest message and pages back to the first', async ({
  app,
  store,
  agent,
}) => {
  const { ticketId } = await store.postRequest();
  await addNotes(agent, ticketId, 60);
  await launchOnTicket(app, agent);
  const thread = getThread(app);
  await expect(thread.getByText('Check number 60.')).toBeInViewport();

  await expect(async () => {
    await thread.evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(thread.getByText('It shows a red light.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a message that arrives while scrolled up stays unread until it is shown', async ({
  app,
  store,
  agent,
}) => {
  const { ticketId, ticketNumber } = await store.postRequest();
  await addNotes(agent, ticketId, 15);
  await launchOnTicket(app, agent);
  const thread = getThread(app);
  await expect(thread.getByText('Check number 1.')).toBeAttached();
  await thread.evaluate((list) => (list.scrollTop = 400));
  await expect(thread.getByText('Check number 15.')).not.toBeInViewport();

  await store.postRequest({ ticketNumber, body: 'It works again.' });
  await expect(getButton(app, '1 new message')).toBeVisible();
  expect(await agent.getTicket(ticketId)).toMatchObject({ unread: true });

  await getButton(app, '1 new message').click();
  await expect(thread.getByText('It works again.')).toBeInViewport();
  await expect.poll(() => agent.getTicket(ticketId)).toMatchObject({ unread: false });
});

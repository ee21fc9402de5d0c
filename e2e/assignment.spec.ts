import { expect, test } from './support';
import { getButton, getThread, launchOnTicket } from './support/ticketDetail';

test('acceptance check 7: an agent can only assign an unassigned ticket to themselves', async ({
  page,
  app,
  backend,
  store,
  agent,
}) => {
  await backend.createStaff({ stores: [store], name: 'Other Agent' });
  await store.postRequest();
  await launchOnTicket(app, agent);

  await getButton(app, 'Assignee: Unassigned').click();
  const sheet = page.getByRole('dialog', { name: 'Assign #1' });
  await expect(sheet.getByRole('button')).toHaveText(['', /Assign to me/]);
  await expect(sheet.getByRole('radio')).toHaveCount(0);
  await getButton(app, /Assign to me/).click();

  await expect(getThread(app)).toContainText('Assigned to Test Agent');
  await expect(getButton(app, 'Status: Open')).toBeVisible();
});

test('a lead assigns a ticket to an agent', async ({ page, app, store, agent, lead }) => {
  const { ticketId } = await store.postRequest();
  await launchOnTicket(app, lead);

  await getButton(app, 'Assignee: Unassigned').click();
  await page.getByRole('radio', { name: 'Test Agent Agent · 0 unresolved' }).click();

  await expect(getThread(app)).toContainText('Assigned to Test Agent');
  expect((await agent.getTicket(ticketId)).assigneeId).toBe(agent.id);
});

test('the second agent to claim a ticket sees its assignee', async ({
  page,
  app,
  backend,
  store,
  agent,
}) => {
  const otherAgent = await backend.createStaff({ stores: [store], name: 'Other Agent' });
  const { ticketId } = await store.postRequest();
  await launchOnTicket(app, agent);
  await getButton(app, 'Assignee: Unassigned').click();

  await otherAgent.assignTicket(ticketId, otherAgent.id);
  await getButton(app, /Assign to me/).click();

  await expect(page.getByText('Other Agent already has this ticket.').last()).toBeVisible();
  await expect(getButton(app, 'Assignee: Other Agent')).toBeVisible();
  expect((await agent.getTicket(ticketId)).assigneeId).toBe(otherAgent.id);
});

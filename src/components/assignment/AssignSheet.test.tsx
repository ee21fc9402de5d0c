import { screen } from '@testing-library/react-native';

import { buildTicket, buildUser, fakeServer } from '@/testing';
import {
  deliverEvent,
  pressControl,
  renderTicketDetail,
  serveTicket,
} from '@/testing/ticketDetail';

jest.useFakeTimers();

const SELF = { assigneeId: 'user-1', name: 'Test Agent', role: 'agent', unresolvedCount: 2 };
const COLLEAGUE = { assigneeId: 'user-2', name: 'Other Agent', role: 'agent', unresolvedCount: 5 };
const NOBODY = { assigneeId: null, name: 'Unassigned', role: null, unresolvedCount: 0 };
const COLLEAGUE_FIELDS = { assigneeId: 'user-2', assigneeName: 'Other Agent' };

function serveOptions(...items: object[]) {
  fakeServer.respond('GET /tickets/ticket-1/assignee-options', { items });
}

const getAssignment = () => fakeServer.getRequests('PUT /tickets/ticket-1/assignee')[0]?.body;

beforeEach(() => {
  serveTicket();
  serveOptions(SELF);
});

it("names who has the ticket before an agent takes a colleague's", async () => {
  serveTicket(COLLEAGUE_FIELDS);
  await renderTicketDetail();

  await pressControl('Assignee: Other Agent');

  expect(screen.getByText('Other Agent has this ticket')).toBeOnTheScreen();
  expect(screen.getByText('Assign to me')).toBeOnTheScreen();
});

it('lets an agent unassign themselves', async () => {
  serveTicket({ assigneeId: 'user-1', assigneeName: 'Test Agent' });
  serveOptions(NOBODY);
  await renderTicketDetail();
  await pressControl('Assignee: Test Agent');

  await pressControl(/Unassign \(self\)/);

  expect(getAssignment()).toEqual({ assigneeId: null, expectedAssigneeId: 'user-1' });
});

it('expects the assignee from when the sheet opened', async () => {
  const { store } = await renderTicketDetail();
  await pressControl('Assignee: Unassigned');
  const ticket = buildTicket({ version: 2, ...COLLEAGUE_FIELDS });
  await deliverEvent(store, { type: 'ticket.created', ticket });

  await pressControl(/Assign to me/);

  expect(getAssignment()).toEqual({ assigneeId: 'user-1', expectedAssigneeId: null });
});

it("shows a lead each person's count of unresolved tickets", async () => {
  serveOptions(SELF, COLLEAGUE, NOBODY);
  await renderTicketDetail({ user: buildUser({ role: 'lead' }) });

  await pressControl('Assignee: Unassigned');

  expect(screen.getByRole('radio', { name: /Other Agent.*5 unresolved/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /Unassigned/ })).toBeChecked();
});

it('loads the options on retry after an error', async () => {
  fakeServer.failNextRequest('GET /tickets/ticket-1/assignee-options', 500);
  await renderTicketDetail();
  await pressControl('Assignee: Unassigned');

  await pressControl('Try again');

  expect(screen.getByText('Assign to me')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { buildTicket, fakeServer, renderWithStore, setOnline } from '@/testing';
import {
  deliverEvent,
  pressControl,
  renderTicketDetail,
  serveTicket,
} from '@/testing/ticketDetail';

import { TicketHeader } from './TicketHeader';

jest.useFakeTimers();

const PRIORITY_EVENT = {
  type: 'ticket.updated',
  ticket: buildTicket({ version: 2, priority: 'urgent' }),
  actorId: 'user-2',
  changeSummary: 'Test Lead set priority to Urgent',
} as const;

beforeEach(() => serveTicket());

it('offers only the statuses that the server allows', async () => {
  serveTicket({ allowedStatuses: ['open', 'closed'] });
  await renderTicketDetail();

  await pressControl('Status: Open');

  expect(screen.getByRole('radio', { name: /^Closed/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Pending/ })).toBeNull();
});

it('restores the priority when the server refuses the change', async () => {
  fakeServer.failNextRequest('PATCH /tickets/ticket-1', 500);
  await renderTicketDetail();
  await pressControl('Priority: Normal');

  await pressControl('High', 'radio');

  expect(screen.getByRole('button', { name: 'Priority: Normal' })).toBeOnTheScreen();
  expect(screen.getByText("Couldn't save the change. Try again.")).toBeOnTheScreen();
});

it.each(['Edit ticket', 'Status: Open', 'Priority: Normal', 'Assignee: Unassigned'])(
  'disables "%s" offline',
  async (name) => {
    const { store } = await renderTicketDetail();

    await act(async () => setOnline(store, false));

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it("announces a colleague's edit", async () => {
  const { store } = await renderTicketDetail();

  await deliverEvent(store, PRIORITY_EVENT);

  expect(screen.getByText('Test Lead set priority to Urgent')).toBeOnTheScreen();
});

it.each([
  ["the user's own edit", { actorId: 'user-1' }],
  ['an edit of another ticket', { ticket: buildTicket({ id: 'ticket-2' }) }],
])('does not announce %s', async (_description, fields) => {
  const { store } = await renderTicketDetail();

  await deliverEvent(store, { ...PRIORITY_EVENT, changeSummary: 'Hidden summary', ...fields });

  expect(screen.queryByText('Hidden summary')).toBeNull();
});

it('shows how long an overdue requester has waited', async () => {
  const waitingSince = new Date(Date.now() - 2 * 3600_000).toISOString();
  const ticket = buildTicket({ waitingSince, overdueAt: waitingSince });

  await renderWithStore(<TicketHeader ticket={ticket} isCollapsed={false} />);

  expect(screen.getByLabelText('Waiting 2 hours, overdue')).toHaveTextContent('Waiting 2h');
});

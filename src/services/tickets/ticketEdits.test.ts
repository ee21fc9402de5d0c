import type { AppStore } from '@/store/createAppStore';
import { selectTicketById } from '@/store/slices/ticketsSlice';
import { buildTicket, createTestStore, fakeServer, receiveEvent } from '@/testing';
import { showToast } from '@/utils/toast';

import { assignTicket, updateTicket } from './ticketEdits';

jest.mock('@/utils/toast');

let store: AppStore;
const getTicket = () => selectTicketById(store.getState(), 'ticket-1');

beforeEach(() => {
  store = createTestStore({ tickets: [buildTicket()] });
  fakeServer.respond('PATCH /tickets/ticket-1', buildTicket({ version: 2 }));
});

it('shows an edit before the server answers', async () => {
  const request = store.dispatch(updateTicket('ticket-1', { priority: 'urgent' }));

  expect(getTicket()?.priority).toBe('urgent');
  await request;
});

it('sends the id of a chosen store without its name', async () => {
  await store.dispatch(updateTicket('ticket-1', { storeId: 'store-2', storeName: 'Other Store' }));

  expect(fakeServer.getRequests('PATCH /tickets/ticket-1')[0]?.body).toEqual({
    storeId: 'store-2',
  });
});

it("rolls back a failed edit without undoing a colleague's change", async () => {
  fakeServer.failNextRequest('PATCH /tickets/ticket-1', 503);
  const request = store.dispatch(updateTicket('ticket-1', { priority: 'urgent' }));
  const ticket = buildTicket({ version: 2, priority: 'high' });
  receiveEvent(store, { type: 'ticket.updated', ticket, actorId: 'user-2', changeSummary: null });

  expect(await request).toBe(false);
  expect(getTicket()?.priority).toBe('high');
});

it('says who has a ticket that a colleague claimed first', async () => {
  const detail = 'Test Lead has already taken this ticket.';
  fakeServer.failNextRequest('PUT /tickets/ticket-1/assignee', 409, 'assignee_changed', { detail });

  await store.dispatch(assignTicket('ticket-1', { assigneeId: 'user-1', assigneeName: 'Me' }));

  expect(showToast).toHaveBeenLastCalledWith(detail, { tone: 'error' });
});

it('expects the displayed assignee', async () => {
  fakeServer.respond('PUT /tickets/ticket-1/assignee', buildTicket({ version: 2 }));

  await store.dispatch(assignTicket('ticket-1', { assigneeId: 'user-1', assigneeName: 'Me' }));

  expect(fakeServer.getRequests('PUT /tickets/ticket-1/assignee')[0]?.body).toEqual({
    assigneeId: 'user-1',
    expectedAssigneeId: null,
  });
});

import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { appStateChanged } from '@/store/slices/connectionSlice';
import { fakeServer, setOnline } from '@/testing';
import { advanceTime } from '@/testing/fakeTimers';
import { buildRow, getRow, receiveTicket, renderInbox, serveTickets } from '@/testing/inbox';
import { UNDO_DURATION_MS } from '@/utils/toast';

import { getRowActions } from './rowActions';

jest.useFakeTimers();

const UPDATE_ROUTE = 'PATCH /tickets/:ticketId';
const ASSIGN_ROUTE = 'PUT /tickets/:ticketId/assignee';

const getBodies = (route: string) => fakeServer.getRequests(route).map(({ body }) => body);

async function runAction(number: number, actionName: string) {
  await fireEvent(getRow(number), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

beforeEach(() => {
  serveTickets(buildRow(1), buildRow(2));
  fakeServer.respond(UPDATE_ROUTE, buildRow(1, { version: 2, status: 'resolved' }));
  fakeServer.respond(ASSIGN_ROUTE, buildRow(1, { version: 2, assigneeId: 'user-1' }));
});
// Unmounting expires a pending Undo, whose request must not reach the next test.
afterEach(() => advanceTime(0));

it("does not offer to take a colleague's ticket", () => {
  expect(getRowActions(buildRow(1, { assigneeId: 'user-2' }))).toEqual(['resolve']);
});

it('offers no action on a resolved ticket', () => {
  expect(getRowActions(buildRow(1, { status: 'resolved' }))).toEqual([]);
});

it('offers no action while offline', async () => {
  const { store } = await renderInbox();

  await act(async () => setOnline(store, false));

  expect(getRow(1)).toHaveProp('accessibilityActions', []);
});

it('removes a resolved row at once and sends nothing yet', async () => {
  await renderInbox();

  await runAction(1, 'resolve');

  expect(screen.queryByText('Subject 1')).toBeNull();
  expect(getBodies(UPDATE_ROUTE)).toEqual([]);
});

it('sends the request when Undo expires', async () => {
  await renderInbox();
  await runAction(1, 'resolve');

  await advanceTime(UNDO_DURATION_MS);

  expect(getBodies(UPDATE_ROUTE)).toEqual([{ status: 'resolved' }]);
});

it('restores the row and never sends the request on Undo', async () => {
  await renderInbox();
  await runAction(1, 'resolve');

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await advanceTime(UNDO_DURATION_MS);

  expect(getRow(1)).toBeVisible();
  expect(getBodies(UPDATE_ROUTE)).toEqual([]);
});

it('sends the request when the screen is left', async () => {
  await renderInbox();
  await runAction(1, 'resolve');

  await userEvent.press(getRow(2));
  await advanceTime(0);

  expect(getBodies(UPDATE_ROUTE)).toHaveLength(1);
});

it('sends the request when the app goes to the background', async () => {
  const { store } = await renderInbox();
  await runAction(1, 'resolve');

  await act(async () => store.dispatch(appStateChanged({ isForeground: false })));
  await advanceTime(0);

  expect(getBodies(UPDATE_ROUTE)).toHaveLength(1);
});

it('sends the first request when a second action replaces its Undo', async () => {
  await renderInbox();
  await runAction(1, 'resolve');

  await runAction(2, 'take');

  expect(getBodies(UPDATE_ROUTE)).toHaveLength(1);
  expect(getBodies(ASSIGN_ROUTE)).toEqual([]);
});

it('does not resolve a ticket that gets a message during Undo', async () => {
  const { store } = await renderInbox();
  await runAction(1, 'resolve');

  await receiveTicket(
    store,
    buildRow(1, { version: 2, lastMessageAt: '2026-03-02T09:05:00.000Z' }),
  );
  await advanceTime(UNDO_DURATION_MS);

  expect(getBodies(UPDATE_ROUTE)).toEqual([]);
  expect(screen.getByText("#1 has a new message, so it wasn't resolved")).toBeOnTheScreen();
});

it('restores the row when the request fails', async () => {
  fakeServer.failNextRequest(UPDATE_ROUTE, 500);
  await renderInbox();
  await runAction(1, 'resolve');

  await advanceTime(UNDO_DURATION_MS);

  expect(getRow(1)).toBeVisible();
});

it('takes a ticket only if it is still unassigned on the server', async () => {
  await renderInbox();
  await runAction(1, 'take');

  await advanceTime(UNDO_DURATION_MS);

  expect(getBodies(ASSIGN_ROUTE)).toEqual([{ assigneeId: 'user-1', expectedAssigneeId: null }]);
});

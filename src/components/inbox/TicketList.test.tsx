import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { RELOAD_THROTTLE_MS } from '@/hooks/inbox/useTicketList';
import { describeTicketRow } from '@/services/inbox/rowText';
import { resyncRequested } from '@/store/actions';
import { fakeServer } from '@/testing';
import { advanceTime } from '@/testing/fakeTimers';
import {
  buildRow,
  getListedNumbers,
  getRow,
  receiveTicket,
  renderInbox,
  serveTickets,
} from '@/testing/inbox';

jest.useFakeTimers();

// A row calls describeTicketRow once per render.
jest.mock('@/services/inbox/rowText', () => {
  const rowText = jest.requireActual('@/services/inbox/rowText');
  return { ...rowText, describeTicketRow: jest.fn(rowText.describeTicketRow) };
});

const getRenderedIds = () =>
  jest.mocked(describeTicketRow).mock.calls.map(([row]) => row.ticket.id);
const waitForReload = () => advanceTime(RELOAD_THROTTLE_MS + 100);

function scrollTo(y: number) {
  return fireEvent.scroll(screen.getByTestId('ticket-list'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
}

/** Renders tickets 2 and 1, and returns the function that makes ticket 3 arrive. */
async function renderWithPendingArrival() {
  serveTickets(buildRow(2), buildRow(1));
  const { store } = await renderInbox();
  return async () => {
    serveTickets(buildRow(3), buildRow(2), buildRow(1));
    await receiveTicket(store, buildRow(3));
    await waitForReload();
  };
}

it('adds a new ticket at the top', async () => {
  const receiveNewTicket = await renderWithPendingArrival();

  await receiveNewTicket();

  expect(getListedNumbers()).toEqual([3, 2, 1]);
});

it('withholds a new ticket until the finger lifts', async () => {
  const receiveNewTicket = await renderWithPendingArrival();
  await fireEvent(getRow(1), 'touchStart');

  await receiveNewTicket();
  expect(getListedNumbers()).toEqual([2, 1]);

  await fireEvent(getRow(1), 'touchEnd');
  expect(getListedNumbers()).toEqual([3, 2, 1]);
});

it('announces a new ticket instead of inserting it while the list is scrolled', async () => {
  const receiveNewTicket = await renderWithPendingArrival();
  await scrollTo(100);

  await receiveNewTicket();

  expect(getListedNumbers()).toEqual([2, 1]);
  expect(screen.getByRole('button', { name: '1 new ticket' })).toBeVisible();
});

it('inserts the withheld ticket once the list is back at the top', async () => {
  const receiveNewTicket = await renderWithPendingArrival();
  await scrollTo(100);
  await receiveNewTicket();

  await scrollTo(0);

  expect(getListedNumbers()).toEqual([3, 2, 1]);
});

it('re-renders one row for one event, the reload included', async () => {
  const updatedRow = buildRow(2, { version: 2, priority: 'urgent' });
  serveTickets(buildRow(1), buildRow(2), buildRow(3));
  const { store } = await renderInbox();
  serveTickets(buildRow(1), updatedRow, buildRow(3));
  jest.mocked(describeTicketRow).mockClear();

  await receiveTicket(store, updatedRow);
  await waitForReload();

  expect(getRenderedIds()).toEqual(['ticket-2']);
});

it('re-renders no row for a keystroke in the search field', async () => {
  serveTickets(buildRow(1));
  await renderInbox();
  jest.mocked(describeTicketRow).mockClear();

  await fireEvent.changeText(screen.getByLabelText('Search tickets'), 'p');

  expect(getRenderedIds()).toEqual([]);
});

it('reloads once for a burst of events', async () => {
  const { store } = await renderInbox();

  for (const number of [1, 2, 3, 4, 5]) {
    await receiveTicket(store, buildRow(number));
  }
  await waitForReload();

  expect(fakeServer.getRequests('GET /tickets')).toHaveLength(2);
});

it('catches up on a resync', async () => {
  serveTickets(buildRow(1));
  const { store } = await renderInbox();
  serveTickets(buildRow(2));

  await act(async () => store.dispatch(resyncRequested()));
  await waitForReload();

  expect(getListedNumbers()).toEqual([2]);
});

it("ignores the previous filter's response when it arrives last", async () => {
  fakeServer.respond('GET /tickets', async ({ query }) => {
    const isMine = query.assignee === 'me';
    await new Promise((resolve) => setTimeout(resolve, isMine ? 2000 : 0));
    return { items: [buildRow(isMine ? 1 : 2)], nextCursor: null };
  });
  await renderInbox();

  await userEvent.press(screen.getByRole('radio', { name: 'Mine' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Unassigned' }));
  await advanceTime(3000);

  expect(getListedNumbers()).toEqual([2]);
});

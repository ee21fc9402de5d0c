import { act, screen, userEvent } from '@testing-library/react-native';

import { PREFETCH_DELAY_MS } from '@/hooks/inbox/useSegmentPrefetch';
import { navigationRef } from '@/navigation/navigationRef';
import { resyncRequested, ticketsEvicted } from '@/store/actions';
import { fakeServer, launchTestStore, setOnline } from '@/testing';
import { advanceTime } from '@/testing/fakeTimers';
import { buildRow, getRow, renderInbox, serveTickets } from '@/testing/inbox';

jest.useFakeTimers();

const neverRespond = () => new Promise(() => {});

async function cacheInboxAndQuit() {
  serveTickets(buildRow(1));
  const { store, quit } = await launchTestStore();
  const { unmount } = await renderInbox({ store });
  await unmount();
  await quit();
}

it('shows a skeleton until the first page arrives', async () => {
  fakeServer.respond('GET /tickets', neverRespond);

  await renderInbox();

  expect(screen.getByRole('progressbar', { name: 'Loading tickets' })).toBeVisible();
});

it('shows the empty state when there are no tickets', async () => {
  await renderInbox();

  expect(screen.getByText('No tickets yet — new requests will appear here.')).toBeVisible();
});

it('loads the tickets on "Try again" after a failure', async () => {
  serveTickets(buildRow(1));
  fakeServer.failNextRequest('GET /tickets', 500);
  await renderInbox();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Subject 1')).toBeVisible();
});

it('keeps the rows when a pull to refresh fails', async () => {
  serveTickets(buildRow(1));
  await renderInbox();
  fakeServer.failNextRequest('GET /tickets', 500);

  await act(async () => screen.getByTestId('ticket-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText("Couldn't update tickets")).toBeVisible();
  expect(getRow(1)).toBeVisible();
});

it('shows the cached rows before the server answers', async () => {
  await cacheInboxAndQuit();
  fakeServer.respond('GET /tickets', neverRespond);

  await renderInbox(await launchTestStore());

  expect(getRow(1)).toBeVisible();
});

it('shows the cached rows under the banner after an offline launch', async () => {
  await cacheInboxAndQuit();
  const { store } = await launchTestStore();
  setOnline(store, false);

  await renderInbox({ store });

  expect(screen.getByText('Offline — showing last loaded tickets')).toBeVisible();
  expect(getRow(1)).toBeVisible();
});

it('opens a segment offline that was not opened since the last resync', async () => {
  fakeServer.respond('GET /tickets', ({ query }) => ({
    items: [buildRow(query.assignee === 'me' ? 2 : 1)],
    nextCursor: null,
  }));
  const { store } = await renderInbox();
  await act(async () => store.dispatch(resyncRequested()));
  await advanceTime(2 * PREFETCH_DELAY_MS);
  await act(async () => setOnline(store, false));

  await userEvent.press(screen.getByRole('radio', { name: 'Mine' }));

  expect(getRow(2)).toBeVisible();
});

it('says that a segment which was never loaded is unavailable offline', async () => {
  const { store } = await renderInbox();
  await act(async () => setOnline(store, false));

  await userEvent.press(screen.getByRole('radio', { name: 'Mine' }));

  expect(screen.getByText("This list isn't on your phone yet")).toBeVisible();
});

it('shows the count of each segment', async () => {
  fakeServer.respond('GET /tickets/counts', { allOpen: 12, mine: 4, unassigned: 3, unread: 2 });

  await renderInbox();

  expect(screen.getByRole('radio', { name: 'All open 12' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Mine 4' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Unassigned 3' })).toBeVisible();
});

it('does not claim to be live while the socket is closed', async () => {
  await renderInbox();

  expect(screen.getByText('Connecting')).toBeVisible();
});

it('removes the row of an evicted ticket', async () => {
  serveTickets(buildRow(1), buildRow(2));
  const { store } = await renderInbox();

  await act(async () => store.dispatch(ticketsEvicted(['ticket-1'])));

  expect(screen.queryByText('Subject 1')).toBeNull();
});

it('opens the ticket of a pressed row', async () => {
  serveTickets(buildRow(1));
  await renderInbox();

  await userEvent.press(getRow(1));
  await advanceTime(100);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TicketDetail',
    params: { ticketId: 'ticket-1' },
  });
});

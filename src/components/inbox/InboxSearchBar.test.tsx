import { screen, userEvent } from '@testing-library/react-native';

import { fakeServer } from '@/testing';
import { advanceTime } from '@/testing/fakeTimers';
import { buildRow, getLastListQuery, renderInbox, serveTickets } from '@/testing/inbox';

jest.useFakeTimers();

async function search(text: string) {
  await userEvent.type(screen.getByLabelText('Search tickets'), text);
  await advanceTime(300);
  await advanceTime(100);
}

const getQueries = () => fakeServer.getRequests('GET /tickets').map(({ query }) => query.query);

it('sends one request for a word typed without a pause', async () => {
  await renderInbox();

  await search('printer');

  expect(getQueries()).toEqual([undefined, 'printer']);
});

it('asks for a second character instead of searching for one', async () => {
  await renderInbox();

  await search('p');

  expect(screen.getByText('Type at least 2 characters to search')).toBeVisible();
  expect(getQueries()).toEqual([undefined]);
});

it('follows the selected segment', async () => {
  await renderInbox();
  await userEvent.press(screen.getByRole('radio', { name: 'Mine' }));

  await search('printer');

  expect(getLastListQuery()).toMatchObject({ query: 'printer', assignee: 'me' });
});

it('lists resolved tickets, and says that it covers every status', async () => {
  await renderInbox();
  serveTickets(buildRow(1, { status: 'resolved' }));

  await search('printer');

  expect(screen.getByText('Subject 1')).toBeVisible();
  expect(screen.getByText('Searching every status')).toBeVisible();
});

it('has its own empty state', async () => {
  await renderInbox();

  await search('printer');

  expect(screen.getByText('No results')).toBeVisible();
});

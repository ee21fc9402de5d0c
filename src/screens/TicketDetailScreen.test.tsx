import { act, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildTicket, createTestStore, fakeServer, setOnline } from '@/testing';
import {
  deliverEvent,
  pressControl,
  renderTicketDetail,
  serveTicket,
} from '@/testing/ticketDetail';

jest.useFakeTimers();

beforeEach(() => {
  serveTicket();
  jest.mocked(useKeyboardState).mockReturnValue(false);
});

it('shows a skeleton while the ticket loads', async () => {
  fakeServer.respond('GET /tickets/ticket-1', () => new Promise(() => {}));

  await renderTicketDetail();

  expect(screen.getByRole('progressbar', { name: 'Loading this ticket' })).toBeOnTheScreen();
});

it('loads the ticket on retry after a server error', async () => {
  fakeServer.failNextRequest('GET /tickets/ticket-1', 500);
  await renderTicketDetail();
  expect(screen.getByText("Couldn't load this ticket")).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByText('It shows a red light.')).toBeOnTheScreen();
});

it('keeps the header and the composer when the thread fails to load', async () => {
  fakeServer.failNextRequest('GET /tickets/ticket-1/messages', 500);

  await renderTicketDetail();

  expect(screen.getByText("Couldn't load messages")).toBeOnTheScreen();
  expect(screen.getByText('Printer is offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toBeOnTheScreen();
});

it('says offline that a thread was never loaded', async () => {
  const store = createTestStore({ tickets: [buildTicket()] });
  setOnline(store, false);

  await renderTicketDetail({ store });

  expect(screen.getByText('Not loaded yet')).toBeOnTheScreen();
});

it('keeps a loaded thread readable offline', async () => {
  const { store } = await renderTicketDetail();

  await act(async () => setOnline(store, false));

  expect(screen.getByText('Offline — showing last loaded tickets')).toBeOnTheScreen();
  expect(screen.getByText('It shows a red light.')).toBeOnTheScreen();
});

it('replaces a removed ticket with a notice', async () => {
  const { store } = await renderTicketDetail();

  await deliverEvent(store, { type: 'ticket.removed', ticketId: 'ticket-1' });

  expect(screen.getByText('This ticket is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('It shows a red light.')).toBeNull();
});

it('collapses the header to the subject while the keyboard is open', async () => {
  jest.mocked(useKeyboardState).mockReturnValue(true);

  await renderTicketDetail();

  expect(screen.getByText('Printer is offline')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Status: Open' })).toBeNull();
});

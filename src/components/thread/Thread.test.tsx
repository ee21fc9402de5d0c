import { act, fireEvent, screen } from '@testing-library/react-native';

import { appStateChanged } from '@/store/slices/connectionSlice';
import { buildMessage, fakeServer } from '@/testing';
import { finishSheetAnimations } from '@/testing/fakeTimers';
import {
  deliverMessage,
  pressControl,
  renderTicketDetail,
  serveTicket,
} from '@/testing/ticketDetail';

jest.useFakeTimers();

beforeEach(() => serveTicket());

async function scrollThread(offset: number) {
  await fireEvent.scroll(screen.getByTestId('thread'), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 500 },
    },
  });
  await finishSheetAnimations();
}

/** Sends a reply and returns its `lastSeenMessageId`. */
async function sendReply() {
  await fireEvent.changeText(screen.getByLabelText('Reply'), 'Please restart it.');
  await pressControl('Send');
  return fakeServer.getRequests('POST /tickets/ticket-1/messages')[0]?.body.lastSeenMessageId;
}

function getReadMessageId() {
  return fakeServer.getRequests('PUT /tickets/ticket-1/read').at(-1)?.body.messageId;
}

it('counts a message that arrives at the end of the thread as seen', async () => {
  const { store } = await renderTicketDetail();

  await deliverMessage(store, { sequenceNumber: 2 });

  expect(await sendReply()).toBe('message-2');
});

it('does not count a message that arrives while scrolled up as seen', async () => {
  const { store } = await renderTicketDetail();
  await scrollThread(600);

  await deliverMessage(store, { sequenceNumber: 2 });

  expect(screen.getByRole('button', { name: '1 new message' })).toBeOnTheScreen();
  expect(await sendReply()).toBe('message-1');
});

it('does not count a message as seen while an earlier one is missing', async () => {
  const { store } = await renderTicketDetail();

  await deliverMessage(store, { sequenceNumber: 3 });

  expect(await sendReply()).toBe('message-1');
});

describe('when the thread fails to load', () => {
  beforeEach(() => fakeServer.failNextRequest('GET /tickets/ticket-1/messages', 500));

  it('disables Send and says why', async () => {
    await renderTicketDetail();

    await fireEvent.changeText(screen.getByLabelText('Reply'), 'Please restart it.');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('You can send once the messages have loaded.')).toBeOnTheScreen();
  });

  it('does not mark the ticket read for a message that arrives alone', async () => {
    const { store } = await renderTicketDetail();

    await deliverMessage(store, { sequenceNumber: 2 });

    expect(getReadMessageId()).toBeUndefined();
  });
});

it('marks a new message read only once the end is scrolled into view', async () => {
  const { store } = await renderTicketDetail();
  await scrollThread(600);
  await deliverMessage(store, { sequenceNumber: 2 });
  expect(getReadMessageId()).toBe('message-1');

  await scrollThread(0);

  expect(getReadMessageId()).toBe('message-2');
});

it('does not mark a message read in the background', async () => {
  const { store } = await renderTicketDetail();
  await act(async () => store.dispatch(appStateChanged({ isForeground: false })));

  await deliverMessage(store, { sequenceNumber: 2 });

  expect(getReadMessageId()).toBe('message-1');
});

it('shows no new-message pill for a system message', async () => {
  const { store } = await renderTicketDetail();
  await scrollThread(600);

  await deliverMessage(store, { sequenceNumber: 2, authorType: 'system', kind: 'note' });

  expect(screen.queryByText('1 new message')).toBeNull();
});

it('offers a retry when an older page fails to load', async () => {
  fakeServer.respond('GET /tickets/ticket-1/messages', ({ query }) =>
    query.cursor
      ? { items: [buildMessage({ body: 'The first request.' })], nextCursor: null }
      : { items: [buildMessage({ sequenceNumber: 2 })], nextCursor: 'older' },
  );
  await renderTicketDetail();
  fakeServer.failNextRequest('GET /tickets/ticket-1/messages', 500);
  await pressControl('Show earlier messages');

  await pressControl("Couldn't load earlier messages. Retry");

  expect(screen.getByText('The first request.')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMessage, buildTicket, fakeServer, launchTestStore, setOnline } from '@/testing';
import { finishSheetAnimations } from '@/testing/fakeTimers';
import {
  deliverEvent,
  deliverMessage,
  OWN_REPLY_FIELDS,
  pressControl,
  renderTicketDetail,
  serveTicket,
} from '@/testing/ticketDetail';

jest.useFakeTimers();

const SEND_ROUTE = 'POST /tickets/:ticketId/messages';

function buildRelatedTicket(number: number, messageId = `request-${number}`) {
  const ticketId = `ticket-${number}`;
  return {
    ticket: buildTicket({ id: ticketId, number, storeName: `Store ${number}` }),
    newestMessage: buildMessage({ id: messageId, ticketId }),
  };
}

function serveRelatedTickets(...unresolved: object[]) {
  const related = { otherStoreCount: unresolved.length, unresolved, resolved: [] };
  fakeServer.respond('GET /tickets/:ticketId/related-tickets', related);
}

/** Ticks ticket 2, leaves ticket 3, and types `text`. */
async function writeGroupReply(text: string) {
  await pressControl('2 other stores report this');
  await pressControl(/Store 2/, 'checkbox');
  await pressControl('Reply to #1 and 1 other');
  await fireEvent.changeText(screen.getByLabelText('Reply to all'), text);
}

async function sendGroupReply() {
  await pressControl('Review');
  await pressControl('Send to 2');
}

const getSentBodies = (ticketId: string) =>
  fakeServer.getRequests(`POST /tickets/${ticketId}/messages`).map(({ body }) => body);

beforeEach(() => {
  serveTicket();
  serveRelatedTickets(buildRelatedTicket(2), buildRelatedTicket(3));
  fakeServer.respond(SEND_ROUTE, ({ pathParams: { ticketId }, body }) =>
    buildMessage({ ...OWN_REPLY_FIELDS, ...body, ticketId, sequenceNumber: 9 }),
  );
});

it('sends each ticked ticket its own text, with one status', async () => {
  await renderTicketDetail();
  await writeGroupReply('Fixed at {store}.');
  await pressControl('Resolved', 'radio');

  await sendGroupReply();

  expect(fakeServer.getRequests(SEND_ROUTE).map(({ body }) => body)).toMatchObject([
    { body: 'Fixed at Test Store.', status: 'resolved', lastSeenMessageId: 'message-1' },
    { body: 'Fixed at Store 2.', status: 'resolved', lastSeenMessageId: 'request-2' },
  ]);
});

it('does not count a message that arrives after the tick as seen', async () => {
  const { store } = await renderTicketDetail();
  await writeGroupReply('Fixed.');
  serveRelatedTickets(buildRelatedTicket(2, 'later-request'));
  await deliverMessage(store, { id: 'later-request', ticketId: 'ticket-2', sequenceNumber: 2 });

  await sendGroupReply();

  expect(getSentBodies('ticket-2')).toMatchObject([{ lastSeenMessageId: 'request-2' }]);
});

it('drops a chosen status that a ticked ticket no longer allows', async () => {
  const { store } = await renderTicketDetail();
  await writeGroupReply('Fixed.');
  await pressControl('Resolved', 'radio');
  const ticket = buildTicket({ id: 'ticket-2', version: 2, allowedStatuses: ['open', 'pending'] });
  await deliverEvent(store, { type: 'ticket.updated', ticket, actorId: null, changeSummary: null });

  await sendGroupReply();

  expect(getSentBodies('ticket-2')).toMatchObject([{ status: 'pending' }]);
});

it('retries only the failed send, under the same id', async () => {
  await renderTicketDetail();
  await writeGroupReply('Fixed.');
  fakeServer.failNextRequest('POST /tickets/ticket-2/messages', 503);
  await sendGroupReply();
  expect(screen.getByText('1 of 2 sent')).toBeOnTheScreen();

  await pressControl('Retry');

  const [firstAttempt, secondAttempt] = getSentBodies('ticket-2');
  expect(secondAttempt).toEqual(firstAttempt);
  expect(getSentBodies('ticket-1')).toHaveLength(1);
  expect(screen.getByText('2 of 2 sent')).toBeOnTheScreen();
});

it('sends once on a double tap', async () => {
  await renderTicketDetail();
  await writeGroupReply('Fixed.');
  await pressControl('Review');
  const sendButton = screen.getByRole('button', { name: 'Send to 2' });

  await fireEvent.press(sendButton);
  await fireEvent.press(sendButton);
  await finishSheetAnimations();

  expect(fakeServer.getRequests(SEND_ROUTE)).toHaveLength(2);
});

it('disables the send offline', async () => {
  const { store } = await renderTicketDetail();
  await writeGroupReply('Fixed.');
  await pressControl('Review');

  await act(async () => setOnline(store, false));

  expect(screen.getByRole('button', { name: 'Send to 2' })).toBeDisabled();
});

it('keeps the typed text through a restart, though nothing is related any more', async () => {
  const firstLaunch = await launchTestStore();
  const { unmount } = await renderTicketDetail({ store: firstLaunch.store });
  await writeGroupReply('Fixed.');
  await unmount();
  await firstLaunch.quit();
  serveRelatedTickets();

  await renderTicketDetail({ store: (await launchTestStore()).store });
  await pressControl('Unsent group reply');
  await pressControl('Write one reply');

  expect(screen.getByLabelText('Reply to all')).toHaveDisplayValue('Fixed.');
});

it('counts a store that reports the outage while the ticket is open', async () => {
  const { store } = await renderTicketDetail();
  serveRelatedTickets(...[2, 3, 4].map((number) => buildRelatedTicket(number)));

  await deliverEvent(store, { type: 'ticket.created', ticket: buildRelatedTicket(4).ticket });

  expect(screen.getByText('3 other stores report this')).toBeOnTheScreen();
});

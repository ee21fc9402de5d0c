import { waitFor } from '@testing-library/react-native';

import { selectThreadMessages } from '@/store/slices/threadsSlice';
import { buildMessage, buildTicket, fakeServer, receiveEvent } from '@/testing';
import { launchComposer, SEND_ROUTE } from '@/testing/composerDriver';
import { type MessageServer, startMessageServer } from '@/testing/fakeMessageServer';

import { retryUnsentMessage, sendHeldMessage, submitMessage } from './submitMessage';

let server: MessageServer;
let composer: Awaited<ReturnType<typeof launchComposer>>;

const getSentBodies = () => server.getStaffMessages().map(({ body }) => body);
const getUnsentId = () => composer.getUnsent()[0]!.clientMessageId;

beforeEach(async () => {
  server = startMessageServer();
  composer = await launchComposer();
  composer.type('Restart the router');
});

it('shows the message and empties the draft before the server answers', () => {
  void composer.send();

  expect(composer.getDraft().body).toBe('');
  expect(composer.getUnsent()).toMatchObject([{ body: 'Restart the router', state: 'sending' }]);
});

it('sends once on a double tap', async () => {
  await Promise.all([composer.send(), composer.send()]);

  expect(fakeServer.getRequests(SEND_ROUTE)).toHaveLength(1);
});

it('keeps the text of a failed send', async () => {
  fakeServer.failNextRequest(SEND_ROUTE, 503);

  expect(await composer.send()).toBe('failed');
  expect(composer.getUnsent()).toMatchObject([{ body: 'Restart the router', state: 'failed' }]);
});

it("keeps the server's reason for a refusal", async () => {
  fakeServer.failNextRequest(SEND_ROUTE, 409, 'status_not_allowed', { detail: 'Resolve it.' });

  await composer.send();

  expect(composer.getUnsent()).toMatchObject([{ state: 'failed', errorMessage: 'Resolve it.' }]);
});

it('stores one message when a lost response is retried twice at once', async () => {
  fakeServer.dropNextResponse(SEND_ROUTE);
  await composer.send();

  const retry = retryUnsentMessage(getUnsentId());
  const outcomes = await Promise.all([retry, retry].map((thunk) => composer.store.dispatch(thunk)));

  expect(outcomes).toEqual(['sent', 'sent']);
  expect(getSentBodies()).toEqual(['Restart the router']);
});

it('drops a failed message when the socket shows that it was stored', async () => {
  fakeServer.dropNextResponse(SEND_ROUTE);
  await composer.send();

  const message = server.getStaffMessages()[0]!;
  receiveEvent(composer.store, { type: 'message.created', ticket: buildTicket(), message });

  expect(composer.getUnsent()).toEqual([]);
});

it('shows a send that a restart interrupted as failed, under the same id', async () => {
  fakeServer.respond(SEND_ROUTE, () => new Promise(() => {}));
  void composer.send();
  const clientMessageId = getUnsentId();

  await composer.quit();
  composer = await launchComposer();

  expect(composer.getUnsent()).toMatchObject([
    { clientMessageId, body: 'Restart the router', state: 'failed' },
  ]);
});

it('starts a second send on the ticket only after the first has settled', async () => {
  let answerFirstSend = () => {};
  fakeServer.respond(SEND_ROUTE, async ({ body }) => {
    if (body.body !== 'Then wait') await new Promise<void>((done) => (answerFirstSend = done));
    return server.sendMessage('ticket-1', body);
  });
  void composer.send();
  composer.type('Then wait');
  const secondOutcome = composer.send();
  await waitFor(() => expect(fakeServer.getRequests(SEND_ROUTE)).not.toEqual([]));

  answerFirstSend();
  await secondOutcome;

  expect(getSentBodies()).toEqual(['Restart the router', 'Then wait']);
});

it('leaves the draft alone when a message is submitted from elsewhere', async () => {
  const fields = { ticketId: 'ticket-1', kind: 'reply', body: 'The outage is over' } as const;

  expect(await composer.store.dispatch(submitMessage(fields)).outcome).toBe('sent');
  expect(composer.getDraft().body).toBe('Restart the router');
});

describe('with a reply that the agent has not seen', () => {
  beforeEach(() => {
    server.addMessage();
    server.addMessage({ body: 'It works again' });
  });

  it('holds the send and loads that reply', async () => {
    expect(await composer.send(buildMessage().id)).toBe('held');

    const thread = selectThreadMessages(composer.store.getState(), 'ticket-1');
    expect(thread.at(-1)?.body).toBe('It works again');
    expect(composer.getUnsent()).toMatchObject([{ body: 'Restart the router', state: 'held' }]);
  });

  it('sends on "Send anyway"', async () => {
    await composer.send(buildMessage().id);

    await composer.store.dispatch(sendHeldMessage(getUnsentId()));

    expect(getSentBodies()).toEqual(['Restart the router']);
  });

  it('holds "Send anyway" for a further reply', async () => {
    await composer.send(buildMessage().id);
    server.addMessage({ body: 'No, it stopped' });

    expect(await composer.store.dispatch(sendHeldMessage(getUnsentId()))).toBe('held');
  });
});

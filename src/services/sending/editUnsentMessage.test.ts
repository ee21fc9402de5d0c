import { selectThreadMessages } from '@/store/slices/threadsSlice';
import { fakeServer } from '@/testing';
import { launchComposer, SEND_ROUTE } from '@/testing/composerDriver';
import { type MessageServer, startMessageServer } from '@/testing/fakeMessageServer';

import { moveToComposer } from './editUnsentMessage';

let server: MessageServer;
let composer: Awaited<ReturnType<typeof launchComposer>>;

const editFirstMessage = () =>
  composer.store.dispatch(moveToComposer(composer.getUnsent()[0]!.clientMessageId));

async function sendWithLostResponse(body: string) {
  fakeServer.dropNextResponse(SEND_ROUTE);
  composer.type(body);
  await composer.send();
}

beforeEach(async () => {
  server = startMessageServer();
  composer = await launchComposer();
});

it('moves a failed note back as a note', async () => {
  composer.setKind('note');
  await sendWithLostResponse('They owe us money');
  composer.setKind('reply');

  editFirstMessage();

  expect(composer.getDraft()).toMatchObject({ body: 'They owe us money', kind: 'note' });
  expect(composer.getUnsent()).toEqual([]);
});

it('keeps the text that was typed since', async () => {
  await sendWithLostResponse('Restart it');
  composer.type('Then wait');

  editFirstMessage();

  expect(composer.getDraft().body).toBe('Restart it\n\nThen wait');
});

it('does not join a reply with a note', async () => {
  await sendWithLostResponse('Restart it');
  composer.setKind('note');
  composer.type('They owe us money');

  editFirstMessage();

  expect(composer.getDraft()).toMatchObject({ body: 'They owe us money', kind: 'note' });
  expect(composer.getUnsent()).toMatchObject([{ body: 'Restart it' }]);
});

it('does not join two failed messages, because each has its own id', async () => {
  await sendWithLostResponse('Restart it');
  await sendWithLostResponse('Then wait');
  editFirstMessage();

  editFirstMessage();

  expect(composer.getUnsent()).toMatchObject([{ body: 'Then wait' }]);
});

it('stores one message when the same text is sent again, after a restart too', async () => {
  await sendWithLostResponse('Restart it');
  editFirstMessage();
  await composer.quit();
  composer = await launchComposer();

  expect(await composer.send()).toBe('sent');
  expect(server.getStaffMessages()).toHaveLength(1);
});

it('shows the stored message and holds edited text under a new id', async () => {
  await sendWithLostResponse('Restart it');
  editFirstMessage();
  composer.type('Restart it twice');

  expect(await composer.send()).toBe('held');

  const [storedMessage] = selectThreadMessages(composer.store.getState(), 'ticket-1');
  const [heldMessage] = composer.getUnsent();
  expect(storedMessage?.body).toBe('Restart it');
  expect(heldMessage?.body).toBe('Restart it twice');
  expect(heldMessage?.clientMessageId).not.toBe(storedMessage?.clientMessageId);
});

import { resyncRequested, sessionEnded } from '@/store/actions';
import { appStateChanged } from '@/store/slices/connectionSlice';
import { attachmentAdded, selectHasUnsyncedText } from '@/store/slices/draftsSlice';
import {
  buildPickedFile,
  buildTicket,
  createTestStore,
  fakeServer,
  receiveEvent,
  setOnline,
} from '@/testing';
import { createComposerDriver, launchComposer, SAVE_DRAFT_ROUTE } from '@/testing/composerDriver';
import { type MessageServer, startMessageServer } from '@/testing/fakeMessageServer';

import { AUTOSAVE_DELAY_MS } from './draftSyncListeners';

type Device = ReturnType<typeof createComposerDriver>;

let server: MessageServer;
let phone: Device;
let tablet: Device;

const createDevice = () => createComposerDriver(createTestStore({ tickets: [buildTicket()] }));
const waitForAutosave = () => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS + 1);
const getServerBodies = () => server.listDrafts().map(({ body }) => body);

async function typeAndSave(device: Device, body: string) {
  device.type(body);
  await waitForAutosave();
}

async function resyncDevice(device: Device) {
  device.store.dispatch(resyncRequested());
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(() => {
  jest.useFakeTimers();
  server = startMessageServer();
  phone = createDevice();
  tablet = createDevice();
});
afterEach(() => jest.useRealTimers());

it('saves a burst of keystrokes with one request', async () => {
  ['R', 'Re', 'Res'].forEach(phone.type);
  await waitForAutosave();

  expect(fakeServer.getRequests(SAVE_DRAFT_ROUTE)).toMatchObject([{ body: { body: 'Res' } }]);
});

it('saves at once when the app goes to the background', async () => {
  phone.type('Restart it');

  phone.store.dispatch(appStateChanged({ isForeground: false }));
  await jest.advanceTimersByTimeAsync(1);

  expect(getServerBodies()).toEqual(['Restart it']);
});

it('saves text that was typed offline when the connection returns', async () => {
  setOnline(phone.store, false);
  await typeAndSave(phone, 'Restart it');

  setOnline(phone.store, true);
  await jest.advanceTimersByTimeAsync(1);

  expect(getServerBodies()).toEqual(['Restart it']);
});

it('reports text as unsynced until the server has it', async () => {
  phone.type('Restart it');
  expect(selectHasUnsyncedText(phone.store.getState())).toBe(true);

  await waitForAutosave();
  expect(selectHasUnsyncedText(phone.store.getState())).toBe(false);
});

it('keeps the text when the session expires', () => {
  phone.type('Restart it');

  phone.store.dispatch(sessionEnded('expired'));

  expect(phone.getDraft().body).toBe('Restart it');
});

it("keeps one ticket's text and mode across a restart, and leaves another empty", async () => {
  fakeServer.setReachable(false);
  const firstRun = await launchComposer();
  firstRun.setKind('note');
  firstRun.type('They owe us money');
  await firstRun.quit();

  const { store, getDraft } = await launchComposer();

  expect(getDraft()).toMatchObject({ body: 'They owe us money', kind: 'note' });
  expect(createComposerDriver(store, 'ticket-2').getDraft().body).toBe('');
});

it('brings the text and mode to another device', async () => {
  phone.setKind('note');
  await typeAndSave(phone, 'They owe us money');

  await resyncDevice(tablet);

  expect(tablet.getDraft()).toMatchObject({ body: 'They owe us money', kind: 'note' });
});

it('keeps both texts when two devices wrote', async () => {
  await typeAndSave(tablet, 'Check the cable');

  await typeAndSave(phone, 'Restart it');

  expect(phone.getDraft()).toMatchObject({ hasMergedText: true });
  expect(getServerBodies()).toEqual(['Restart it\n\nCheck the cable']);
});

it('never merges a note into a reply', async () => {
  tablet.setKind('note');
  await typeAndSave(tablet, 'They owe us money');

  await typeAndSave(phone, 'Restart it');

  expect(phone.getDraft().kind).toBe('note');
});

it("never moves a note's file into a reply from another device", async () => {
  phone.setKind('note');
  const attachment = { id: 'file-1', ...buildPickedFile() };
  phone.store.dispatch(attachmentAdded({ ticketId: 'ticket-1', attachment }));
  await waitForAutosave();
  await typeAndSave(tablet, 'Check the cable');

  await resyncDevice(phone);

  expect(phone.getDraft()).toMatchObject({ body: 'Check the cable', kind: 'note' });
});

it('does not take its own save for a conflict when the response was lost', async () => {
  fakeServer.dropNextResponse(SAVE_DRAFT_ROUTE);
  await typeAndSave(phone, 'Restart it');

  await typeAndSave(phone, 'Unplug it');

  expect(getServerBodies()).toEqual(['Unplug it']);
});

it('saves over a draft that a device with a fast clock cleared', async () => {
  server.saveDraft('ticket-1', { body: '', kind: 'reply', updatedAt: '2999-01-01T00:00:00.000Z' });

  await typeAndSave(phone, 'Restart it');

  expect(getServerBodies()).toEqual(['Restart it']);
});

it('clears the draft on another device as soon as the sent message arrives there', async () => {
  await typeAndSave(phone, 'Restart it');
  await resyncDevice(tablet);

  await phone.send();
  const message = server.getStaffMessages()[0]!;
  receiveEvent(tablet.store, { type: 'message.created', ticket: buildTicket(), message });
  await jest.advanceTimersByTimeAsync(1);

  expect(tablet.getDraft().body).toBe('');
});

it('keeps what another device wrote when a send did not include it', async () => {
  await typeAndSave(tablet, 'Check the cable');

  phone.type('Restart it');
  await phone.send();
  await waitForAutosave();

  expect(getServerBodies()).toEqual(['Check the cable']);
});

it("keeps what another device wrote when this one's autosave never arrived", async () => {
  await typeAndSave(tablet, 'Check the cable');
  fakeServer.failNextRequest(SAVE_DRAFT_ROUTE, 503);
  await typeAndSave(phone, 'Restart it');

  await phone.send();
  await waitForAutosave();

  expect(getServerBodies()).toEqual(['Check the cable']);
});

it('brings no draft back when an autosave lands after the send', async () => {
  let landAutosave = () => {};
  fakeServer.respond(SAVE_DRAFT_ROUTE, async ({ body }) => {
    await new Promise<void>((resolve) => (landAutosave = resolve));
    return server.saveDraft('ticket-1', body);
  });
  await typeAndSave(phone, 'Restart it');
  await phone.send();

  landAutosave();
  await resyncDevice(tablet);

  expect([phone.getDraft().body, tablet.getDraft().body]).toEqual(['', '']);
});

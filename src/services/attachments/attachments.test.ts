import { waitFor } from '@testing-library/react-native';

import type { PickedFile } from '@/services/adapters/files';
import { moveToComposer } from '@/services/sending/editUnsentMessage';
import { retryUnsentMessage } from '@/services/sending/submitMessage';
import { endSession } from '@/services/session/signOut';
import { ticketsEvicted } from '@/store/actions';
import { buildPickedFile, createMockFiles, fakeServer, setOnline } from '@/testing';
import { launchComposer, SEND_ROUTE } from '@/testing/composerDriver';
import { type MessageServer, startMessageServer } from '@/testing/fakeMessageServer';
import { MEGABYTE } from '@/utils/files';

import { attachFiles } from './attachFiles';

const UPLOAD_ROUTE = 'POST /attachments';

let server: MessageServer;
let files: ReturnType<typeof createMockFiles>;
let composer: Awaited<ReturnType<typeof launchComposer>>;

const getSentUploadIds = () =>
  server.getStaffMessages().flatMap(({ attachments }) => attachments.map(({ id }) => id));
const getUnsentId = () => composer.getUnsent()[0]!.clientMessageId;

function pickFiles(pickedFiles: PickedFile[] = [buildPickedFile()]) {
  files.pickFiles.mockResolvedValueOnce(pickedFiles);
  return composer.store.dispatch(attachFiles('ticket-1', 'files'));
}

beforeEach(async () => {
  server = startMessageServer();
  files = createMockFiles();
  composer = await launchComposer({ adapters: { files } });
  composer.type('Here is the manual');
});

it('uploads a file once when the send overtakes its upload', async () => {
  await pickFiles();

  await composer.send();

  expect(getSentUploadIds()).toEqual(['upload-1']);
  expect(fakeServer.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('sends a file that was picked offline, after a restart', async () => {
  setOnline(composer.store, false);
  await pickFiles();
  await composer.quit();
  fakeServer.setReachable(true);
  composer = await launchComposer({ adapters: { files } });

  await composer.send();

  expect(getSentUploadIds()).toEqual(['upload-1']);
});

it('uploads an expired file again', async () => {
  await pickFiles();
  await waitFor(() => expect(fakeServer.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
  server.expireUploads();

  await composer.send();

  expect(getSentUploadIds()).toEqual(['upload-2']);
});

it('does not send the text without a file that failed to upload', async () => {
  fakeServer.failNextRequest(UPLOAD_ROUTE, 503);
  fakeServer.failNextRequest(UPLOAD_ROUTE, 503);
  await pickFiles();

  expect(await composer.send()).toBe('failed');
  expect(fakeServer.getRequests(SEND_ROUTE)).toEqual([]);
});

it('keeps its copy until the send is acknowledged', async () => {
  await pickFiles();
  fakeServer.dropNextResponse(SEND_ROUTE);
  await composer.send();
  expect(files.deleteCopy).not.toHaveBeenCalled();

  await composer.store.dispatch(retryUnsentMessage(getUnsentId()));
  expect(files.deleteCopy).toHaveBeenCalledTimes(1);
});

it('holds a message that got a file after its text was stored', async () => {
  fakeServer.dropNextResponse(SEND_ROUTE);
  await composer.send();
  composer.store.dispatch(moveToComposer(getUnsentId()));
  await pickFiles();

  expect(await composer.send()).toBe('held');
  expect(composer.getUnsent()[0]?.attachments).toHaveLength(1);
});

it('refuses an eleventh file', async () => {
  const refusal = await pickFiles(Array.from({ length: 11 }, () => buildPickedFile()));

  expect(refusal).toBe('A message can have up to 10 attachments.');
  expect(composer.getDraft().attachments).toHaveLength(10);
});

it('refuses a file past the total size without copying it', async () => {
  const file = buildPickedFile({ sizeBytes: 13 * MEGABYTE });

  expect(await pickFiles([file, file])).toBe('Attachments can be up to 25 MB in total.');
  expect(files.keepCopy).toHaveBeenCalledTimes(1);
});

it('deletes copies and downloads on sign-out', async () => {
  await pickFiles();

  await composer.store.dispatch(endSession('signed_out'));

  expect(files.deleteCopy).toHaveBeenCalledTimes(1);
  expect(files.deleteDownloads).toHaveBeenCalledTimes(1);
});

it('deletes the downloaded files when access to a ticket ends', () => {
  composer.store.dispatch(ticketsEvicted(['ticket-1']));

  expect(files.deleteDownloads).toHaveBeenCalledTimes(1);
});

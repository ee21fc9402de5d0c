import { expect, test } from './support';
import { attachFiles, getButton, sendReply } from './support/composer';

const SUBJECT = 'Till 1 is frozen';
const UPLOAD_URL = '**/attachments';

const buildFile = (name: string) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(name) });

test.beforeEach(async ({ app, store, agent }) => {
  await store.postRequest({ subject: SUBJECT });
  await app.launchSignedIn(agent);
  await app.openTicket(SUBJECT);
});

test('the mail holds the attached file and not the removed one', async ({ page, backend }) => {
  await attachFiles(page, 'Files', [buildFile('till guide.txt'), buildFile('prices.txt')]);
  await getButton(page, 'Remove prices.txt').click();

  await sendReply(page, 'Here is the guide.');

  expect((await backend.waitForMail()).attachmentNames).toEqual(['till guide.txt']);
});

test('a failed upload is retried with a tap', async ({ page }) => {
  await page.route(UPLOAD_URL, (route) => route.abort());
  await attachFiles(page, 'Files', [buildFile('guide.txt')]);
  await expect(getButton(page, 'Retry uploading guide.txt')).toBeVisible();
  await page.unroute(UPLOAD_URL);

  await getButton(page, 'Retry uploading guide.txt').click();

  await expect(page.getByText('1 KB')).toBeVisible();
});

test('a file attached offline is sent after a restart', async ({ page, app, backend }) => {
  await app.goOffline();
  await attachFiles(page, 'Files', [buildFile('guide.txt')]);
  await expect(getButton(page, 'Remove guide.txt')).toBeVisible();
  await app.moveToBackground();

  await app.goOnline();
  await app.restart();
  await app.openTicket(SUBJECT);
  await sendReply(page, 'Here is the guide.');

  expect((await backend.waitForMail()).attachmentNames).toEqual(['guide.txt']);
});

import { readFile } from 'node:fs/promises';

import { type AppDriver, expect, test } from './support';
import { attachFiles, sendReply } from './support/composer';
import { buildMail, PHOTO } from './support/mail';
import { getButton, getThread, launchOnTicket } from './support/ticketDetail';

const subject = 'Till shows an error';

async function expectThumbnail(app: AppDriver, name: string) {
  await expect(getThread(app).getByRole('img', { name })).toHaveJSProperty('naturalWidth', 1);
}

test('a four-turn mail exchange with a photo each way stays on one ticket', async ({
  app,
  backend,
  store,
  agent,
}) => {
  const request = buildMail({ subject, text: 'This is the screen.', photoName: 'error.png' });
  const { ticketId } = await store.postMail(request);
  await launchOnTicket(app, agent, subject);
  await expectThumbnail(app, 'error.png');

  const photo = { name: 'button.png', mimeType: 'image/png', buffer: PHOTO };
  await attachFiles(app.page, 'Photo library', [photo]);
  await expect(getButton(app, 'Remove button.png')).toBeVisible();
  await sendReply(app.page, 'Hold this button.');
  const firstReply = await backend.waitForMail(1);
  expect(firstReply.attachmentNames).toEqual(['button.png']);
  await expectThumbnail(app, 'button.png');

  const answer = { subject: firstReply.subject, inReplyTo: firstReply.messageId };
  await store.postMail(buildMail({ ...answer, text: 'That fixed it.' }));
  await expect(getThread(app)).toContainText('That fixed it.');
  await sendReply(app.page, 'Glad to hear it.');
  const secondReply = await backend.waitForMail(2);

  expect(secondReply.raw).toContain(firstReply.messageId);
  expect(await agent.request('GET', '/tickets')).toMatchObject({ items: [{ id: ticketId }] });
  expect((await agent.listMessages(ticketId)).map(({ body }) => body)).toEqual([
    'Glad to hear it.',
    'That fixed it.',
    'Hold this button.',
    'This is the screen.',
  ]);
});

test('quoted history is folded behind "Show quoted text"', async ({
  page,
  app,
  backend,
  store,
  agent,
}) => {
  const { ticketId } = await store.postMail(buildMail({ subject, text: 'It will not start.' }));
  await agent.sendReply(ticketId, 'Is it plugged in?');
  const { messageId } = await backend.waitForMail();
  const text = 'Yes, it is.\n\nOn Monday, Test Agent wrote:\n> Is it plugged in?\n> Quoted line';
  await store.postMail(buildMail({ subject, text, inReplyTo: messageId }));
  await launchOnTicket(app, agent, subject);
  await expect(getThread(app)).toContainText('Yes, it is.');
  await expect(getThread(app)).not.toContainText('Quoted line');

  await getButton(app, 'Show quoted text').click();

  await expect(page.getByRole('dialog', { name: 'Full message' })).toContainText('> Quoted line');
});

test('the original mail opens byte for byte', async ({ page, app, store, agent }) => {
  const rawMail = buildMail({ subject, text: 'It will not start.' });
  await store.postMail(rawMail);
  await launchOnTicket(app, agent, subject);

  const download = page.waitForEvent('download');
  await getButton(app, 'Original mail').click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe(rawMail);
});

test('a photo opens full screen and zooms on a double tap', async ({ page, app, store, agent }) => {
  await store.postMail(buildMail({ subject, text: 'This is the screen.', photoName: 'error.png' }));
  await launchOnTicket(app, agent, subject);
  await getButton(app, 'View error.png').click();
  const photo = page.getByRole('dialog', { name: 'Image viewer' }).getByRole('img');
  const getWidth = async () => (await photo.boundingBox())?.width;
  await expect.poll(getWidth).toBe(390);

  await page.mouse.dblclick(195, 422);

  await expect.poll(getWidth).toBeGreaterThan(780);
});

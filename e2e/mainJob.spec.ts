import { expect, test } from './support';

test('an agent signs in, sees a request arrive and answers it by mail', async ({
  page,
  app,
  backend,
  store,
  agent,
}) => {
  await app.launch();
  await app.signIn(agent);
  await app.waitUntilLive();

  await store.postRequest({ subject: 'Till 1 is frozen' });
  await app.openTicket('Till 1 is frozen');
  await page.getByRole('textbox', { name: 'Reply' }).fill('Please restart the till.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  const mail = await backend.waitForMail();
  expect(mail.recipients).toEqual(['owner@example.com']);
  expect(mail.subject).toContain('#1');
  expect(mail.text).toContain('Please restart the till.');
});

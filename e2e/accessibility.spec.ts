import { expect, test } from './support';
import { findAccessibilityViolations } from './support/accessibility';
import { DEFAULT_SUBJECT, getButton, launchOnTicket } from './support/ticketDetail';

// axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('Sign-in and the hosted login pass the scan', async ({ page, app }) => {
  await app.launch();
  await expect(getButton(app, 'Sign in')).toBeEnabled();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getButton(app, 'Sign in').click();
  await expect(page.getByLabel('Work email')).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('each tab passes the scan', async ({ page, app, store, agent }) => {
  await store.postRequest();
  await agent.request('POST', '/saved-views', { name: 'Urgent only', priorities: ['urgent'] });
  await app.launchSignedIn(agent);
  const textByTab = {
    Inbox: DEFAULT_SUBJECT,
    'Saved Views': 'Urgent only',
    Settings: 'Pause alerts',
  };

  for (const [name, text] of Object.entries(textByTab)) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByText(text)).toBeVisible();
    expect(await findAccessibilityViolations(page), name).toEqual([]);
  }
});

test('Ticket Detail passes the scan, also under two sheets', async ({
  page,
  app,
  store,
  agent,
}) => {
  await store.postRequest();
  await launchOnTicket(app, agent);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getButton(app, 'Edit ticket').click();
  await getButton(app, 'Store Store A').click();
  await expect(page.getByRole('radio', { name: 'Store A' })).toBeInViewport();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

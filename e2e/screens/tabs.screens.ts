import { test } from './support';

test('Saved Views', async ({ app, demo, screens, controls }) => {
  await app.launchSignedIn(demo.lead);
  await controls.openTab('Saved Views');
  await controls.press(/^Urgent and high,/);
  await controls.openTab('Saved Views');
  await app.swipe(controls.find('button', /^Bakery and café,/), -150);
  await screens.capture('views', controls.find('button', 'Rename'));
  await controls.press('Rename');
  await screens.capture('views-rename', 'Rename view');
  await controls.closeSheet();
  await app.goOffline();
  await screens.capture('views-offline', "views can't be changed");
});

test('Settings and Saved Replies', async ({ page, app, demo, screens, controls }) => {
  await app.launchSignedIn(demo.lead);
  await controls.openTab('Settings');
  await screens.capture('settings', 'Pause alerts');
  await controls.press('Pause alerts', 'switch');
  await controls.press('Send a test alert');
  const scrollToEnd = () => controls.find('button', 'Sign out').scrollIntoViewIfNeeded();
  await screens.capture('settings-end', 'Test alert sent', scrollToEnd);

  await controls.press('Saved replies');
  await screens.capture('replies', 'Ask for a photo');
  await controls.press(/^Closing the ticket/);
  await screens.capture('replies-editor', 'Edit saved reply');
  await controls.press('Delete');
  await screens.capture('replies-delete', 'Delete this reply?');
  await controls.press('Cancel');
  await page.getByText('Delete this reply?').waitFor({ state: 'hidden' });
  await controls.closeSheet();
  await controls.press('New saved reply');
  await controls.press('Save');
  await screens.capture('replies-editor-errors', 'Give the reply a title.');
  await controls.closeSheet();
  await app.goOffline();
  await screens.capture('replies-offline', "replies can't be changed");
  await controls.press('Back');
  await screens.capture('settings-offline', 'reconnect to change alerts');
});

test('the tabs of a new agent', async ({ page, app, agent, lead, screens, controls }) => {
  await app.setNotificationPermission('denied');
  await screens.captureLoadFailure('views', '/saved-views', async () => {
    await app.launchSignedIn(agent);
    await controls.openTab('Saved Views');
  });
  await app.goOffline();
  await screens.capture('views-never-loaded', "Your views aren't on this phone yet");
  await app.goOnline();
  await screens.capture('views-empty', 'Save a filter from the Inbox.');

  await controls.openTab('Settings');
  await screens.capture('settings-blocked', 'Notifications are blocked');
  await controls.press('Saved replies');
  await screens.capture('replies-empty', 'No saved replies yet');
  const teamReply = { title: 'Greeting', body: 'Hi {requester}, thanks.', scope: 'team' };
  await lead.request('POST', '/saved-replies', teamReply);
  await app.restart();
  await controls.openTab('Settings');
  await controls.press('Saved replies');
  await controls.press(/^Greeting/);
  await screens.capture('replies-viewer', 'Only leads can change it.');

  // A view without its fields makes the list throw while it renders.
  await page.route('**/saved-views', (route) => route.fulfill({ json: { items: [{ id: '1' }] } }));
  await app.restart();
  await controls.openTab('Saved Views');
  await screens.capture('recovery', 'Something went wrong');
});

test('settings that fail to load', async ({ app, agent, screens, controls }) => {
  await screens.captureLoadFailure('settings', '/me/notification-prefs', async () => {
    await app.launchSignedIn(agent);
    await controls.openTab('Settings');
  });
});

test('saved replies that fail to load', async ({ app, agent, screens, controls }) => {
  await screens.captureLoadFailure('replies', '/saved-replies', async () => {
    await app.launchSignedIn(agent);
    await controls.openTab('Settings');
    await controls.press('Saved replies');
  });
});

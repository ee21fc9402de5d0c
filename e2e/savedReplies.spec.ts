import { expect, test } from './support';
import { getButton, getReplyInput } from './support/composer';

const SUBJECT = 'Till 1 is frozen';

test("a lead's team reply is found and filled in by an agent", async ({
  page,
  app,
  installApp,
  store,
  lead,
  agent,
}) => {
  await store.postRequest({ subject: SUBJECT });
  await agent.request('POST', '/saved-replies', { title: 'Goodbye', body: 'All the best.' });
  const leadApp = await installApp();
  const leadPage = leadApp.page;
  await leadApp.launchSignedIn(lead);
  await leadPage.getByRole('tab', { name: 'Settings' }).click();
  await leadPage.getByRole('button', { name: 'Saved replies' }).click();
  await getButton(leadPage, 'Add a reply').click();
  await leadPage.getByRole('textbox', { name: 'Title' }).fill('Greeting');
  await leadPage
    .getByRole('textbox', { name: 'Text' })
    .fill('Hi {requester} at {store}, {ticket}: ');
  await getButton(leadPage, 'Your name').click();
  await leadPage.getByRole('radio', { name: 'Team' }).click();
  await getButton(leadPage, 'Save').click();
  await expect(leadPage.getByRole('button', { name: 'Greeting' })).toBeVisible();

  await app.launchSignedIn(agent);
  await app.openTicket(SUBJECT);
  await getButton(page, 'Saved replies').click();
  await page.getByRole('searchbox', { name: 'Search saved replies' }).fill('greet');
  await expect(page.getByRole('button', { name: 'Goodbye' })).toBeHidden();
  await page.getByRole('button', { name: 'Greeting' }).click();

  await expect(getReplyInput(page)).toHaveValue('Hi Test Owner at Store A, #1: Test Agent');
});

test('an agent deletes a personal reply', async ({ page, app, agent }) => {
  await agent.request('POST', '/saved-replies', { title: 'Goodbye', body: 'All the best.' });
  await app.launchSignedIn(agent);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Saved replies' }).click();

  await page.getByRole('button', { name: 'Goodbye' }).click();
  await getButton(page, 'Delete').click();
  const confirmation = page.getByRole('dialog', { name: 'Delete this reply?' });
  await confirmation.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No saved replies yet')).toBeVisible();
});

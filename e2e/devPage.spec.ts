import { API_URL, DEMO_LOGINS, expect, test } from './support';

test.describe('the dev page', () => {
  test.beforeEach(({ backend }) => backend.loadDemoData());

  test('shows a password and a code that sign in', async ({ page, app, context }) => {
    const devPage = await context.newPage();
    await devPage.goto(`${API_URL}/dev`);
    const code = devPage.locator(`[data-email="${DEMO_LOGINS.lead.email}"]`);
    await expect(code).toHaveText(/^\d{6}$/);
    await app.launch();

    await app.signIn(DEMO_LOGINS.lead, {
      password: await devPage.locator('#password').innerText(),
      oneTimeCode: await code.innerText(),
    });

    await expect(page.getByText('Card terminal declines every payment')).toBeVisible();
  });

  test('posts a request whose push opens the ticket', async ({ page, app, context }) => {
    const deviceRegistration = page.waitForResponse('**/me/device', { timeout: 60_000 });
    await app.launchSignedIn(DEMO_LOGINS.lead);
    await deviceRegistration;
    const devPage = await context.newPage();
    await devPage.goto(`${API_URL}/dev`);

    await devPage.getByRole('button', { name: 'Post request' }).click();
    await devPage.getByRole('button', { name: "[Harbor Bakery] #61: Till 1 won't start" }).click();

    await expect(page.getByText('#61', { exact: true })).toBeVisible();
  });
});

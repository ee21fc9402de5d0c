import { execFileSync } from 'node:child_process';

import { issueCredentials } from '../support/staff';
import { API_URL, test } from './support';

function generateOneTimeCode(setupKey: string): string {
  const script = 'import pyotp, sys; print(pyotp.TOTP(sys.argv[1]).now())';
  const args = ['-C', 'server', 'run', 'python', '-c', script, setupKey.replaceAll(' ', '')];
  return execFileSync('poetry', args, { encoding: 'utf8' }).trim();
}

test('Sign-in and the hosted login', async ({ page, app, backend, screens, controls }) => {
  const login = await backend.createNonStaffAccount();
  const errorMessage = page.locator('[aria-invalid=true]');
  await app.launch();
  await screens.capture('sign-in', 'Two-step sign-in');
  await app.goOffline();
  await screens.capture('sign-in-offline', 'No connection');
  await app.goOnline();

  await controls.press('Sign in');
  await screens.capture('login-password', 'Work email');
  await page.locator('[name=email]').fill(login.email);
  await page.locator('[name=password]').fill('wrong password');
  await controls.press('Continue');
  await screens.capture('login-password-error', errorMessage);
  await page.locator('[name=password]').fill((await issueCredentials(login)).password);
  await controls.press('Continue');
  await screens.capture('login-code', 'Enter your code');
  await controls.press('Use a recovery code', 'link');
  await page.locator('[name=one_time_code]').fill('aaaa-bbbb-cccc-dddd');
  await controls.press('Verify');
  await screens.capture('login-recovery-error', errorMessage);
  await controls.press('Use your authenticator app', 'link');
  await page.locator('[name=one_time_code]').fill((await issueCredentials(login)).oneTimeCode);
  await page.keyboard.press('Enter');
  await screens.capture('sign-in-not-staff', 'Staff account required');

  await page.goto(`${API_URL}/auth/authorize`);
  await screens.capture('login-invalid', 'Start from the app');
});

test('the invite pages', async ({ page, backend, store, screens, controls }) => {
  const options = ['--name', 'Test Agent', '--store', store.id];
  const output = await backend.runCli('staff', 'invite', 'agent@example.com', ...options);
  const [inviteUrl] = output.match(/http\S+\/invite\/[\w.-]+/)!;

  await page.goto(inviteUrl);
  await screens.capture('invite-password', 'Choose a password');
  await page.locator('[name=password]').fill('four unrelated test words');
  await controls.press('Continue');
  await screens.capture('invite-authenticator', 'Add your authenticator');
  const setupKey = await page.locator('#setup-key').textContent();
  await page.locator('[name=one_time_code]').fill(generateOneTimeCode(setupKey!));
  await page.keyboard.press('Enter');
  await screens.capture('invite-done', 'Save your recovery codes');
  await page.goto(inviteUrl);
  await screens.capture('invite-expired', 'This link no longer works');
});

test('a forced sign-out', async ({ app, backend, agent, screens }) => {
  await app.launchSignedIn(agent);
  await backend.runCli('staff', 'deactivate', agent.email);
  await screens.capture('sign-in-deactivated', 'Account deactivated');
});

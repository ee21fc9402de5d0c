import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './app';
import type { Login } from './staff';

/** The subject of a request that `postRequest` makes by default. */
export const DEFAULT_SUBJECT = 'Receipt printer is offline';

/** Screens below the top one stay in the page, so only visible buttons count. */
export function getButton(app: AppDriver, name: string | RegExp): Locator {
  return app.page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getThread(app: AppDriver): Locator {
  return app.page.getByTestId('thread').filter({ visible: true });
}

export async function launchOnTicket(app: AppDriver, login: Login, subject = DEFAULT_SUBJECT) {
  await app.launchSignedIn(login);
  await app.openTicket(subject);
  await expect(getThread(app)).toBeVisible();
}

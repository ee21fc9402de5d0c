import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL, APP_URL } from './settings';
import { type Credentials, issueCredentials, issueTokens, type Login } from './staff';

// The keys that the fakes in dev/ read.
const API_URL_KEY = 'counterdesk.dev.apiUrl';
const TOKENS_KEY = 'counterdesk.dev.keychain.tokens';
const PERMISSION_KEY = 'counterdesk.dev.notificationPermission';

const BLANK_PAGE_URL = `${APP_URL}/blank`;
const LAUNCH_TIMEOUT_MS = 60_000;
const SWIPE_STEP_COUNT = 12;

/** One phone with the app installed. */
export class AppDriver {
  private constructor(readonly page: Page) {}

  static async install(page: Page): Promise<AppDriver> {
    // Without its socket, Metro cannot reload the page when a file changes during a test.
    await page.routeWebSocket(`${APP_URL.replace('http', 'ws')}/**`, () => {});
    await page.route(BLANK_PAGE_URL, (route) => route.fulfill({ contentType: 'text/html' }));
    // Chromium takes a page that a route served, as in `restart`, for a public site.
    await page.context().grantPermissions(['local-network-access'], { origin: APP_URL });
    const app = new AppDriver(page);
    await app.storeValue(API_URL_KEY, API_URL);
    return app;
  }

  async launch(): Promise<void> {
    const options = { timeout: LAUNCH_TIMEOUT_MS };
    const [bundleResponse] = await Promise.all([
      this.page.waitForResponse(
        (response) => response.request().resourceType() === 'script',
        options,
      ),
      this.page.goto(APP_URL, options),
    ]);
    if (!bundleResponse.ok()) {
      throw new Error(`The bundle request returned ${bundleResponse.status()}; see Metro's log`);
    }
  }

  /** Skips the hosted login, and waits until the Inbox is live. */
  async launchSignedIn(login: Login): Promise<void> {
    await this.storeValue(TOKENS_KEY, JSON.stringify(await issueTokens(login)));
    await this.launch();
    await this.waitUntilLive();
  }

  /** Goes from the Sign-in screen through the hosted login, with both factors. */
  async signIn({ email }: Login, credentials?: Credentials): Promise<void> {
    const { password, oneTimeCode } = credentials ?? (await issueCredentials({ email }));
    await this.page.getByRole('button', { name: 'Sign in' }).click();
    await this.page.locator('[name=email]').fill(email);
    await this.submitField('password', password);
    await this.submitField('one_time_code', oneTimeCode);
    await this.page.waitForURL(`${APP_URL}/**`, { timeout: LAUNCH_TIMEOUT_MS });
  }

  async waitUntilLive(): Promise<void> {
    const livePill = this.page.getByText('Live', { exact: true });
    const recoveryScreen = this.page.getByText('Something went wrong');
    await expect(livePill.or(recoveryScreen)).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
    expect(await recoveryScreen.isVisible(), 'the app crashed; see app.log').toBe(false);
  }

  /** Taps the Inbox row with this subject. */
  async openTicket(subject: string): Promise<void> {
    await this.page.getByText(subject).filter({ visible: true }).first().click();
  }

  async close(): Promise<void> {
    await this.page.goto(BLANK_PAGE_URL);
  }

  /** Keeps the storage, and works offline: a phone needs no network to load the app's code. */
  async restart(): Promise<void> {
    await this.close();
    const isAppFile = (url: URL) => url.origin === APP_URL;
    await this.page.route(isAppFile, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.launch();
    await this.page.unroute(isAppFile);
  }

  /** Closes the app. The permission is 'granted' unless this is called. */
  setNotificationPermission(permission: 'granted' | 'denied' | 'undetermined'): Promise<void> {
    return this.storeValue(PERMISSION_KEY, permission);
  }

  goOffline = () => this.page.context().setOffline(true);
  goOnline = () => this.page.context().setOffline(false);
  moveToBackground = () => this.setVisibility('hidden');
  moveToForeground = () => this.setVisibility('visible');

  /** Drags a finger from the middle of `target`. A negative `deltaX` goes left. */
  async swipe(target: Locator, deltaX: number, deltaY = 0): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await target.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
      const progress = step / SWIPE_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  private async storeValue(key: string, value: string): Promise<void> {
    await this.close();
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }

  private async submitField(name: string, value: string): Promise<void> {
    const field = this.page.locator(`[name=${name}]`);
    await field.fill(value);
    await field.press('Enter');
  }

  private async setVisibility(state: DocumentVisibilityState): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

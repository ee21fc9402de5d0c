import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { findAccessibilityViolations } from '../../support/accessibility';
import { API_URL } from '../../support/settings';
import { DEFAULT_VARIANT, type Variant, VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

/** A locator, or text, that is visible once a state is reached. */
type Marker = Locator | string | RegExp;

export class ScreenRecorder {
  constructor(
    private readonly page: Page,
    private readonly switchVariant: (variant: Variant) => Promise<void>,
    private readonly violations: string[],
  ) {}

  /** Saves each variant and scans the last. `trigger` runs before each, for a state that expires. */
  async capture(name: string, marker: Marker, trigger?: () => Promise<unknown>): Promise<void> {
    for (const variant of VARIANTS) {
      const { colorScheme, viewport } = variant;
      await this.switchVariant(variant);
      await trigger?.();
      await this.waitFor(marker);
      const fileName = `${name}.${viewport.width}-${colorScheme}.png`;
      await this.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
    const violations = await findAccessibilityViolations(this.page);
    this.violations.push(...violations.map((violation) => `${name}: ${violation}`));
    await this.switchVariant(DEFAULT_VARIANT);
  }

  /** Captures what `open` shows while GET `apiPath` is pending, and then after it fails. */
  async captureLoadFailure(name: string, apiPath: string, open: () => Promise<unknown>) {
    const isTarget = (url: URL) =>
      url.origin === API_URL && new RegExp(`^${apiPath}$`).test(url.pathname);
    let failRequests = () => {};
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    await this.page.route(isTarget, async (route) => {
      await failure;
      await route.fulfill({ status: 500 });
    });
    await open();
    await this.capture(`${name}-loading`, this.page.getByRole('progressbar', { name: 'Loading' }));
    failRequests();
    await this.capture(`${name}-error`, /Couldn't load/);
    await this.page.unroute(isTarget);
  }

  async waitFor(marker: Marker): Promise<void> {
    const isText = typeof marker === 'string' || marker instanceof RegExp;
    const locator = isText ? this.page.getByText(marker) : marker;
    await expect(locator.filter({ visible: true }).first()).toBeVisible();
  }
}

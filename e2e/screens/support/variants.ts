import type { Page } from '@playwright/test';

export type Variant = {
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
};

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const DEFAULT_VARIANT: Variant = { ...REGULAR_PHONE, colorScheme: 'light' };

export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...REGULAR_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'light' },
];

// The app learns of new insets from a CSS transition, and lays out again after it.
const LAYOUT_DELAY_MS = 150;

/** Returns the function that switches `page` to a variant. */
export async function createVariantSwitch(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async ({ colorScheme, viewport, insets }: Variant): Promise<void> => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  };
}

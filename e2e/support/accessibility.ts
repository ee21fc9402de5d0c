import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// react-native-web takes role="dialog" off a modal that another covers, but leaves its aria-modal
// and aria-label, which axe then reports. Phones render neither attribute.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role=dialog])';

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, to support frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude(COVERED_MODAL_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

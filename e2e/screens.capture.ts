import { test } from '@playwright/test';

import { ALL_STATES, openState } from './states/allStates';
import { doubleTextSize, waitForLayout } from './support/layoutAudit';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = {
  phone: { viewport: PHONE },
  small: { viewport: SMALL_PHONE },
  tablet: { viewport: { width: 820, height: 1180 } },
  spanish: { viewport: PHONE, locale: 'es-US' },
  'large-text': { viewport: PHONE, hasLargeText: true },
};

for (const [variantName, { viewport, locale = 'en-US', hasLargeText }] of Object.entries(
  VARIANTS,
)) {
  test.describe(variantName, () => {
    test.use({ viewport, locale });

    for (const [stateName, state] of ALL_STATES) {
      test(stateName, async ({ page }) => {
        await openState(page, state);
        if (hasLargeText) await doubleTextSize(page);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await waitForLayout(page);
          await page.screenshot({
            path: `dist/screenshots/${variantName}-${colorScheme}/${stateName}.png`,
          });
        }
      });
    }
  });
}

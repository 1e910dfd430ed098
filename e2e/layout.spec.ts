import { expect, test } from '@playwright/test';

import { ALL_STATES, openState } from './states/allStates';
import { LOGGING_STATES } from './states/loggingStates';
import { doubleTextSize, findOverflowingText, findSmallTouchTargets } from './support/layoutAudit';
import { openPreview } from './support/preview';

for (const locale of ['en-US', 'es-US']) {
  test.describe(`at 320 wide in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    for (const [stateName, state] of ALL_STATES) {
      test(`${stateName} does not overflow at 100% or 200% text`, async ({ page }) => {
        await openState(page, state);
        expect(await findOverflowingText(page), 'at 100%').toEqual([]);

        await doubleTextSize(page);

        expect(await findOverflowingText(page), 'at 200%').toEqual([]);
      });
    }
  });
}

for (const [stateName, state] of ALL_STATES) {
  test(`${stateName} has no touch target below 48`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await openState(page, state);

    expect(await findSmallTouchTargets(page)).toEqual([]);
  });
}

test('Log stays on screen with 200% text, a 40-character name and a keyboard', async ({ page }) => {
  // The height that a keyboard leaves of a 568-point screen.
  await page.setViewportSize({ width: 320, height: 310 });
  await openState(page, LOGGING_STATES['quick-add-long-text']);

  await doubleTextSize(page);

  await expect(page.getByRole('button', { name: 'Log', exact: true })).toBeInViewport({ ratio: 1 });
});

test('a tablet shows two cards side by side', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openPreview(page, { scenario: 'ward' });

  const firstBox = await page.getByTestId('patient-card').nth(0).boundingBox();
  const secondBox = await page.getByTestId('patient-card').nth(1).boundingBox();

  expect(secondBox.y).toBe(firstBox.y);
});

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { ALL_STATES, openState } from './states/allStates';
import { waitForLayout } from './support/layoutAudit';

async function findSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [stateName, state] of ALL_STATES) {
  test(`${stateName} has no serious axe violation in either theme`, async ({ page }) => {
    await openState(page, state);

    expect(await findSeriousViolations(page, 'light')).toEqual([]);
    expect(await findSeriousViolations(page, 'dark')).toEqual([]);
  });
}

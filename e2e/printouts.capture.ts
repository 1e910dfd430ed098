import { test } from '@playwright/test';

import { openPreview } from './support/preview';

async function savePdf(page, html, name, format) {
  await page.setContent(html);
  await page.pdf({ path: `dist/printouts/${name}-${format}.pdf`, format });
}

for (const [format, locale] of [
  ['Letter', 'en-US'],
  ['A4', 'es-ES'],
]) {
  test.describe(`printouts on ${format}`, () => {
    test.use({ locale });

    for (const [index, dayCount] of [1, 7, 14, 30].entries()) {
      test(`chart of ${dayCount} days`, async ({ page }) => {
        const app = await openPreview(page, { scenario: 'long-text' });
        await app.clickButtonStartingWith('<b>Zoë');
        await app.clickButton('report.title');
        await page.getByRole('radio').nth(index).click();
        await savePdf(page, await app.capturePrintedHtml(), `chart-${dayCount}`, format);
      });
    }

    test('handover', async ({ page }) => {
      const app = await openPreview(page, { scenario: 'ward', path: '/handover' });
      await savePdf(page, await app.capturePrintedHtml(), 'handover', format);
    });
  });
}

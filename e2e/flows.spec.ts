import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { dragByTouch, openPreview } from './support/preview';

async function logFirstDrink(page) {
  const app = await openPreview(page);
  await app.addPatient('Rosa', '1000');
  await app.openQuickAdd('Rosa');
  await app.clickButton('drink.log');
  await app.waitForText('drink.undo');
}

test('a first drink survives a reload', async ({ page }) => {
  await logFirstDrink(page);

  await page.reload();

  await expect(page.getByText('240 / 1,000 ml')).toBeVisible();
});

test('a first drink leaves the console clean', async ({ page }) => {
  const messages = [];
  page.on('console', (message) => messages.push(message.text()));
  page.on('pageerror', (error) => messages.push(error.message));

  await logFirstDrink(page);

  expect(messages).toEqual([]);
});

test('a swipe to the left deletes an entry after confirmation', async ({ page }) => {
  await openPreview(page, { scenario: 'family', path: '/today' });
  const firstRow = page.getByTestId('timeline-row').first();

  await dragByTouch(page, firstRow, { deltaX: -140 });
  await firstRow.getByText('Delete').click();
  await page.locator('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Fri, Jan 8 · 3 entries')).toBeVisible();
});

test('a downward drag closes the sheet', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'family' });
  await app.openQuickAdd('Rosa Marín');

  await dragByTouch(page, page.getByRole('dialog').getByRole('heading'), { deltaY: 160 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a ring brings the last card into view', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'ward' });

  await app.clickButtonStartingWith('Show Bea');

  await expect(page.getByRole('button', { name: 'Water for Bea Lindqvist' })).toBeInViewport({
    ratio: 1,
  });
});

test('the downloaded CSV is UTF-8 with a byte order mark', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'family' });
  await app.clickButtonStartingWith('Rosa Marín');
  await app.clickButton('report.title');

  const download = await app.captureDownload('report.saveCsv');

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFPatient,.*\r\nRosa Marín,2027-01-02,/,
  );
});

test('a downloaded backup restores on a fresh install', async ({ page }) => {
  const familyApp = await openPreview(page, { scenario: 'family', path: '/backup' });
  const backupPath = await (await familyApp.captureDownload('backup.action')).path();
  const freshApp = await openPreview(page, { path: '/restore' });

  await freshApp.chooseBackupFile(backupPath);
  await freshApp.clickButton('restore.action');
  await freshApp.clickButton('common.done');

  await expect(page.getByText('660 / 1,500 ml')).toBeVisible();
});

for (const format of ['A4', 'Letter']) {
  test(`the 24-hour handover of 12 patients fits one ${format} page`, async ({ page }) => {
    const app = await openPreview(page, { scenario: 'ward', path: '/handover' });
    await page.getByRole('radio', { name: 'Last 24 h' }).click();

    await page.setContent(await app.capturePrintedHtml());
    const pdf = await page.pdf({ format });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';

const START_TIME = new Date('2027-01-08T14:30:00-05:00');

/** Opens the preview at START_TIME, and returns helpers that find controls by translation key. */
export async function openPreview(page, { scenario, path = '/' } = {}) {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(scenario ? `${path}?scenario=${scenario}` : path);
  await page.getByRole('heading').first().waitFor();

  const t = await createInstance().init({
    lng: await page.evaluate(() => navigator.language),
    resources: { en: { translation: en }, es: { translation: es } },
    interpolation: { escapeValue: false },
  });

  function getControl(role, key, values) {
    return page.getByRole(role, { name: t(key, values), exact: true }).last();
  }

  function clickButton(key, values) {
    return getControl('button', key, values).click();
  }

  function clickButtonStartingWith(text) {
    return page
      .getByRole('button', { name: new RegExp(`^${text}`) })
      .first()
      .click();
  }

  function openTab(name) {
    return getControl('tab', `tabs.${name}`).click();
  }

  async function captureDownload(buttonKey) {
    const download = page.waitForEvent('download');
    await clickButton(buttonKey);
    return download;
  }

  return {
    page,
    t,
    getControl,
    clickButton,
    clickButtonStartingWith,
    openTab,
    captureDownload,
    fillField: (key, text) => getControl('textbox', key).fill(text),
    waitForText: (key, values) => expect(page.getByText(t(key, values)).last()).toBeVisible(),
    openQuickAdd: (name) => clickButton('drink.title', { fluid: t('fluids.water'), name }),
    openHandover: () => clickButtonStartingWith(t('patients.loggingAs')),
    async openSetting(key) {
      await openTab('settings');
      await clickButtonStartingWith(t(key));
    },
    async pickTime(time) {
      await page.locator('dialog input').fill(time);
      await clickButton('common.done');
    },
    async addPatient(name, target) {
      await clickButton('patients.add');
      await getControl('textbox', 'patientForm.name').fill(name);
      await getControl('textbox', 'patientForm.target').fill(target);
      await clickButton('common.save');
      await page.getByTestId('patient-card').first().waitFor();
    },
    async chooseBackupFile(file) {
      const fileChooser = page.waitForEvent('filechooser');
      await clickButton('restore.choose');
      await (await fileChooser).setFiles(file);
    },
    async capturePrintedHtml() {
      await page.evaluate(() => {
        new MutationObserver(() => {
          window.printedHtml ??= document.querySelector('iframe')?.srcdoc;
        }).observe(document.body, { childList: true });
      });
      await clickButton('common.print');
      return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
    },
  };
}

/** Drags with touch events, because a mouse drag would also press the element. */
export async function dragByTouch(page, locator, { deltaX = 0, deltaY = 0 }) {
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width * 0.7, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= 10; step += 1) {
    const point = { x: start.x + (deltaX * step) / 10, y: start.y + (deltaY * step) / 10 };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

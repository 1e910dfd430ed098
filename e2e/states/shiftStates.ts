import { dragByTouch } from '../support/preview';

function openToday(app) {
  return app.openTab('today');
}

async function openFirstEntry(app) {
  await openToday(app);
  await app.page.getByTestId('entry-row').first().click();
}

export const SHIFT_STATES = {
  'today-empty': { arrange: openToday },
  'today-family': { scenario: 'family', arrange: openToday },
  'today-ward': { scenario: 'ward', arrange: openToday },
  'today-swiped': {
    scenario: 'ward',
    async arrange(app) {
      await openToday(app);
      await dragByTouch(app.page, app.page.getByTestId('entry-row').nth(2), { deltaX: -140 });
    },
  },
  'today-long-text': { scenario: 'long-text', arrange: openToday },
  'today-filter-empty': {
    async arrange(app) {
      await app.addPatient('Rosa', '1500');
      await openToday(app);
      await app.page.getByRole('checkbox', { name: 'Rosa' }).click();
    },
  },
  'today-invalid-week': { scenario: 'invalid-week', arrange: openToday },
  'entry-edit': { scenario: 'ward', arrange: openFirstEntry },
  'entry-move': {
    scenario: 'ward',
    async arrange(app) {
      await openFirstEntry(app);
      await app.clickButton('entry.changePatient');
    },
  },
  'entry-future-time': {
    scenario: 'family',
    async arrange(app) {
      await openToday(app);
      await app.page.getByTestId('entry-row').nth(1).click();
      await app.clickButtonStartingWith(app.t('entry.time'));
      await app.pickTime('18:00');
      await app.getControl('button', 'entry.delete').scrollIntoViewIfNeeded();
    },
  },
  handover: {
    scenario: 'ward',
    async arrange(app) {
      await app.openHandover();
      await app.page.getByRole('checkbox', { name: 'Priya' }).click();
    },
  },
  'handover-new-name': {
    scenario: 'family',
    async arrange(app) {
      await app.openHandover();
      await app.getControl('radio', 'handover.lastHours', { count: 24 }).click();
      await app.clickButton('handover.someoneElse');
      await app.fillField('handover.yourName', 'Noor');
    },
  },
  'handover-remove-names': {
    scenario: 'invalid-week',
    async arrange(app) {
      await app.openHandover();
      await app.clickButton('handover.editNames');
    },
  },
  'handover-long-text': { scenario: 'long-text', arrange: (app) => app.openHandover() },
  'handover-empty': { path: '/handover' },
};

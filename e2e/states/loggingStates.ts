const LONG_NAME = 'María de los Ángeles Fernández Rodríguez';

async function logWater(app) {
  await app.openQuickAdd('Rosa Marín');
  await app.clickButton('drink.log');
}

export const LOGGING_STATES = {
  'patients-empty': {},
  'patients-first-use': { arrange: (app) => app.addPatient('Rosa', '1500') },
  'patients-family': { scenario: 'family' },
  'patients-ward': { scenario: 'ward' },
  'patients-zones': {
    scenario: 'ward',
    async arrange(app) {
      await app.page.getByRole('button', { name: / Edith,/ }).click();
      await app.page.getByRole('button', { name: /^Edith Clarke/ }).click({ trial: true });
    },
  },
  'patients-long-text': { scenario: 'long-text' },
  'patients-undo-toast': {
    scenario: 'family',
    async arrange(app) {
      await logWater(app);
      await app.waitForText('drink.undo');
    },
  },
  'patients-reminders-stopped': { scenario: 'permission-revoked' },
  'patients-reminders-failed': { scenario: 'schedule-error' },
  'patients-invalid-week': { scenario: 'invalid-week' },
  'quick-add': { scenario: 'family', arrange: (app) => app.openQuickAdd('Rosa Marín') },
  'quick-add-half': {
    scenario: 'ward',
    async arrange(app) {
      await app.openQuickAdd('Rosa Marín');
      await app.page.getByRole('radio', { name: '½' }).click();
      await app.getControl('checkbox', 'drink.viaStraw').click();
    },
  },
  'quick-add-declined-earlier': {
    scenario: 'family',
    async arrange(app) {
      await app.openQuickAdd('Rosa Marín');
      await app.getControl('checkbox', 'drink.declined').click();
      await app.clickButton('drink.now');
      await app.pickTime('13:10');
    },
  },
  'quick-add-over-limit': { scenario: 'ward', arrange: (app) => app.openQuickAdd('Omar Haddad') },
  'quick-add-long-text': {
    scenario: 'long-text',
    async arrange(app) {
      await app.openQuickAdd(LONG_NAME);
      await app.fillField('drink.amount', '3001');
    },
  },
  'quick-add-note-required': {
    scenario: 'family',
    async arrange(app) {
      await app.openQuickAdd('Rosa Marín');
      await app.fillField('drink.amount', '0');
    },
  },
  'quick-add-time-picker': {
    scenario: 'family',
    async arrange(app) {
      await app.openQuickAdd('Rosa Marín');
      await app.clickButton('drink.now');
    },
  },
  'quick-add-errors': {
    scenario: 'family',
    async arrange(app) {
      await app.openQuickAdd('Rosa Marín');
      await app.fillField('drink.amount', '1e3');
      await app.fillField('drink.note', 'A very long note. '.repeat(12));
      await app.clickButton('drink.now');
      await app.pickTime('18:00');
    },
  },
  'quick-add-saving': { scenario: 'slow-save', arrange: logWater },
  'quick-add-save-failed': { scenario: 'save-error', arrange: logWater },
};
